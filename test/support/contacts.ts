import { listContactPage } from "@/db/contacts";
import { givenPerson } from "./builders";

export async function givenPeople(services, names) {
  const ids = [];
  for (const name of names) ids.push(await givenPerson(services, { name }));
  return ids;
}

export const timelineOf = (services, personId) =>
  services.db.read((tx) => listContactPage(tx, personId, { offset: 0, limit: 1000 }));
