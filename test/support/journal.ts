import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { createKey, recallKey } from "@/actions/backup/backupKey";
import { checkBackup, findSeal } from "@/actions/backup/checkBackup";
import { restoreBackup } from "@/actions/backup/restoreBackup";
import { saveBackup } from "@/actions/backup/saveBackup";
import { chooseCover } from "@/actions/photos/chooseCover";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { hideNote } from "@/actions/reports/hideNote";
import { tickItem } from "@/actions/trackers/tickItem";
import { givenArchive, someWords } from "./archives";
import { givenPerson } from "./builders";
import { givenPhotos } from "./photos";
import { givenRarerFields } from "./rarerFields";
import { select } from "./services";
import { givenLetGoTracker, givenTracker } from "./trackers";

/** Puts something in every table and field, with `text` wherever the user can type. */
export async function givenFullJournal(
  services,
  { text = "Some words", contactsAgo = [3, 40] } = {},
) {
  const maya = await givenPerson(services, { notes: text, birthday: "--03-14", contactsAgo });
  const tomas = await givenPerson(services, { name: `Tomas ${text}`, contactsAgo });
  const [photo] = await givenPhotos(services, maya, 2);
  await chooseCover(services, photo);
  await snoozeReminder(services, maya);
  await hideNote(services, maya, "cooling");

  const tracker = await givenTracker(services, {
    personId: maya,
    items: ["Thanks", `Sorry ${text}`],
  });
  await tickItem(services, tracker.itemIds[0], true);
  await givenTracker(services, { personId: tomas, items: [`Goodbye ${text}`] });

  const archive = await givenArchive(services, {
    personId: tomas,
    photoIds: await givenPhotos(services, tomas, 1),
    letter: text,
  });
  await givenPhotos(services, archive, 1, "archive");
  await changeKeyDates(services, archive, { add: { label: `Married ${text}`, date: "1978" } });
  await addArchiveNote(services, archive, { date: "2027-03-01", text: `Later ${text}` });
  await saveArchiveWords(services, archive, someWords({ title: "", letter: text }), "letter");
  const { id: draft } = await startArchive(services, await givenPerson(services, { name: "Rosa" }));
  await saveArchiveWords(services, draft, someWords({ letter: ` ${text}\r\n` }), "letter");
  const lettingGo = await givenLetGoTracker(services, text);
  await givenRarerFields(services, text);

  return {
    maya,
    photo,
    tracker: tracker.id,
    openItem: tracker.itemIds[1],
    archive,
    draft,
    lettingGo,
  };
}

/** Every row and every photo's bytes, less any columns that are named. */
export async function dumpJournal(services, leftOut = []) {
  const dump = { files: new Map(services.photos.files) };
  const tables = await select(
    services,
    "select name from sqlite_schema where type = 'table' and name != 'device_state'",
  );
  for (const table of tables.flat()) {
    const columns = (await select(services, "select name from pragma_table_info(?)", table)).flat();
    const kept = columns.filter((column) => !leftOut.includes(column)).join(", ");
    dump[table] = await select(
      services,
      `select ${kept} from ${table} order by ${columns.join(", ")}`,
    );
  }
  return dump;
}

export const PASSPHRASE = "seven quiet harbours";

/** Saves a sealed backup. */
export async function backUp(services) {
  const key = await createKey(services, PASSPHRASE);
  return saveBackup(services, await services.backupFolders.pick(), key);
}

export async function exportCopy(services) {
  return saveBackup(services, await services.backupFolders.pick(), null);
}

/** Checks what the folder holds, sealed or readable. */
export async function checkFolder(services, onStep) {
  const folder = await services.backupFolders.pick();
  const seal = await findSeal(services, folder);
  const key = seal && (await recallKey(services, PASSPHRASE, seal));
  return checkBackup(services, folder, key, onStep);
}

export async function restore(services) {
  await restoreBackup(services, await checkFolder(services));
}

export function rewriteBackup({ backupFolders: { files } }, rewrite, name = "journal.json") {
  files.set(name, Buffer.from(rewrite(Buffer.from(files.get(name)).toString())));
}
