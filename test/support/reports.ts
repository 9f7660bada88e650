import { readPersonReport, readSummary } from "@/db/reports";

export const readTab = ({ db, clock }) => db.read((tx) => readSummary(tx, clock.now()));

export const readReport = ({ db, clock }, personId) =>
  db.read((tx) => readPersonReport(tx, personId, clock.now()));
