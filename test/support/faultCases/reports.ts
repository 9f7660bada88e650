import { declineSuggestion } from "@/actions/reports/declineSuggestion";
import { hideNote } from "@/actions/reports/hideNote";
import { refreshScores } from "@/actions/scores/refreshScores";
import { ago } from "../builders";

export const reportsCases = {
  refreshScores: (on) => refreshScores({ ...on, clock: { now: () => ago(-20) } }),
  hideNote: (on, the) => hideNote(on, the.maya, "warming"),
  declineSuggestion: (on, the) => declineSuggestion(on, the.maya),
};
