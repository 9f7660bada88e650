import { tickItem } from "@/actions/trackers/tickItem";
import { tap } from "./app";
import { givenNote } from "./archives";
import { givenPerson } from "./builders";
import { givenPhotos } from "./photos";
import { givenTracker } from "./trackers";

/** A father with two photos, a close visit, a cool call, one thing said and one left to say. */
export async function givenTomas(services) {
  const tomas = await givenPerson(services, {
    name: "Tomas",
    type: "family",
    birthday: "1950-05-02",
  });
  await givenNote(services, tomas, "A whole bag of chips", { daysAgo: 5, kind: "visit" });
  await givenNote(services, tomas, "We argued", { daysAgo: 1100, warmth: 2 });
  const photoIds = await givenPhotos(services, tomas, 2);
  const { itemIds } = await givenTracker(services, {
    title: "To tell him",
    personId: tomas,
    items: ["Thank you", "Sorry"],
  });
  await tickItem(services, itemIds[0], true);
  return { tomas, photoIds };
}

export async function tapThrough(...buttons) {
  for (const button of buttons) await tap(button);
}
