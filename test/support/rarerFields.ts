import { addMoment } from "@/actions/archives/archiveMoments";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeItem } from "@/actions/archives/closeItem";
import { coverArchive } from "@/actions/archives/coverArchive";
import { logContact } from "@/actions/contacts/logContact";
import { endSpace } from "@/actions/people/endSpace";
import { takeSpace } from "@/actions/people/takeSpace";
import { chooseCover } from "@/actions/photos/chooseCover";
import { editPhoto } from "@/actions/photos/editPhoto";
import { orderPhotos } from "@/actions/photos/orderPhotos";
import { declineSuggestion } from "@/actions/reports/declineSuggestion";
import { addItems } from "@/actions/trackers/addItems";
import { editItem } from "@/actions/trackers/editItem";
import { letOpenItemsGo } from "@/actions/trackers/letOpenItemsGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { archiveOf, givenArchive } from "./archives";
import { aContact, givenPerson, TODAY } from "./builders";
import { givenPhotos } from "./photos";
import { select } from "./services";
import { givenItem, givenTracker } from "./trackers";

/** Two people and an archive who between them use the fields that most records leave empty. */
export async function givenRarerFields(services, text) {
  const ines = await givenPerson(services, { name: "Ines", phone: "+49 30 1234567" });
  const noor = await givenPerson(services, { name: "Noor" });
  await givenGathering(services, [noor, ines], text);
  await givenKeptArchive(services, noor, text);

  await declineSuggestion(services, ines);
  await takeSpace(services, ines);
  await endSpace(services, ines);
  await takeSpace(services, ines);
  await select(services, "insert or ignore into hidden_patterns values ('fewer-visits', 1)");
}

async function givenGathering(services, people, text) {
  const item = await givenItem(services, { personId: people[0] });
  const nextTime = { text: `Ask ${text}`, plannedOn: TODAY + 5 };
  await logContact(services, people, aContact({ warmth: 5, note: `Dinner ${text}`, nextTime }), [
    item,
  ]);
  await editItem(services, item, { outcome: `Glad ${text}` });
}

async function givenKeptArchive(services, personId, text) {
  const unsaid = await givenTracker(services, { personId, items: ["Sorry"] });
  await savePrivateNote(services, unsaid.itemIds[0], text);
  await letOpenItemsGo(services, unsaid.id, text);
  await addItems(services, unsaid.id, "Thank you");

  const archive = await givenArchive(services, { personId });
  const [photo] = await givenPhotos(services, archive, 1, "archive");
  await editPhoto(services, photo, { caption: `Coast ${text}`, takenAt: "2019-07-14" });
  await chooseCover(services, photo);
  await orderPhotos(services, archive, [photo]);
  await addMoment(services, archive, { date: "1994", text: `The pier ${text}` });
  await changeKeyDates(services, archive, {
    add: { label: "Born", date: "--06-10", isRemembered: true },
  });
  const { trackerSnapshot } = await archiveOf(services, archive);
  const tracker = trackerSnapshot.findIndex(({ items }) => items.length === 2);
  await closeItem(services, archive, { tracker, item: 1 }, { kind: "done", on: "2027-03-10" });
  await coverArchive(services, archive, true);
}
