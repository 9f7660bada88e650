import { act, fireEvent, screen } from "@testing-library/react-native";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { filterPeople } from "@/state/peopleView";
import { openApp, settle, tap, type } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson } from "../support/builders";
import { backUp, exportCopy, PASSPHRASE } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { countRows, createTestServices } from "../support/services";

let services, files, maya;
beforeEach(async () => {
  services = await createTestServices();
  ({ files } = services.backupFolders);
  maya = await givenPerson(services);
});

async function openFromSettings(row) {
  await openApp(services, { url: "/settings" });
  await tap(row);
}

async function saveWithNew(passphrase, repeated = passphrase) {
  await type("New passphrase", passphrase);
  await type("Type it again", repeated);
  await tap("Choose where to save");
}

describe("the first backup", () => {
  beforeEach(() => openFromSettings(/Save a backup/));

  test("says that nobody can recover the passphrase", () => {
    expect(screen.getByText(/Nobody can recover it/)).toBeVisible();
  });

  test("has hidden fields that a password manager can fill", () => {
    const fields = screen.getAllByLabelText(/New passphrase|Type it again/);
    const hidden = { secureTextEntry: true, autoComplete: "new-password" };

    expect(fields.map((field) => field.props)).toMatchObject([hidden, hidden]);
  });

  test("refuses two passphrases that differ", async () => {
    await saveWithNew(PASSPHRASE, "seven quiet harbors");

    expect(screen.getByRole("alert", { name: "The two do not match yet." })).toBeVisible();
    expect(files.size).toBe(0);
  });

  test("stops saying that they differ once the first is mended", async () => {
    await saveWithNew("seven quiet harbors", PASSPHRASE);

    await type("New passphrase", PASSPHRASE);

    expect(screen.queryByText("The two do not match yet.")).toBeNull();
  });

  test("that failed still says so when the user looks again", async () => {
    jest.spyOn(services.backupFolders.folder, "createFolder").mockRejectedValue(new Error("gone"));
    await saveWithNew(PASSPHRASE);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole("alert", { name: /^No backup was saved/ })).toBeVisible();
  });

  test("records its date", async () => {
    await saveWithNew(PASSPHRASE);
    await tap("Done");

    expect(screen.getByText("Last saved on March 10, 2027")).toBeVisible();
  });

  test("keeps what was typed if the picker is cancelled", async () => {
    jest.spyOn(services.backupFolders, "pick").mockResolvedValue(null);

    await saveWithNew(PASSPHRASE);

    expect(screen.getByLabelText("New passphrase")).toHaveDisplayValue(PASSPHRASE);
    expect(files.size).toBe(0);
  });

  test("can be cancelled while it shows its progress", async () => {
    await givenPhotos(services, maya, 3);
    let finishReading;
    services.photos.read = () => new Promise((resolve) => (finishReading = resolve));
    await saveWithNew(PASSPHRASE);
    expect(screen.getByText("Saving photo 1 of 3")).toBeVisible();

    await tap("Cancel");
    finishReading(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
    await settle();

    expect(screen.getByRole("alert", { name: /^Cancelled/ })).toBeVisible();
    expect(files.size).toBe(0);
  });
});

describe("a later backup", () => {
  beforeEach(async () => {
    await backUp(services);
    files.clear();
    await openFromSettings(/Save a backup/);
    await type("Passphrase", "something else");
    await tap("Choose where to save");
  });

  test("is not saved with a wrong passphrase", () => {
    expect(screen.getByRole("alert", { name: /not the passphrase/ })).toBeVisible();
    expect(files.size).toBe(0);
  });

  test("is saved on a second try, from the keyboard", async () => {
    await type("Passphrase", PASSPHRASE);

    fireEvent(screen.getByLabelText("Passphrase"), "submitEditing");
    await settle();

    expect(screen.getByText("Backup saved")).toBeVisible();
  });

  test("takes a new passphrase, after saying that older backups need the old", async () => {
    await tap("I forgot it");
    expect(screen.getByText(/older backups will still need the old passphrase/)).toBeVisible();

    await type("New passphrase", "12345678");
    await type("Type it again", "12345678");
    await tap("Save the backup");

    expect(screen.getByText("Backup saved")).toBeVisible();
  });
});

test("a readable copy is saved after saying that anyone can read it", async () => {
  await openFromSettings(/Export a readable copy/);
  expect(screen.getByText(/Anyone who can open the folder can read/)).toBeVisible();

  await tap("Choose where to save");

  expect([...files.keys()]).toEqual([".nomedia", "journal.json"]);
});

describe("restoring", () => {
  async function chooseFolder() {
    await openFromSettings("Restore a backup");
    await tap("Choose the folder");
  }

  async function openWith(passphrase) {
    await type("Passphrase", passphrase);
    await tap("Open the backup");
  }

  async function replaceJournal() {
    await tap("Replace my journal");
    await settle();
  }

  test("300 photos on an empty phone brings back 300, and says so", async () => {
    await givenPhotos(services, maya, 300);
    await backUp(services);
    await deleteAllData(services);
    await chooseFolder();
    await openWith(PASSPHRASE);

    await replaceJournal();

    expect(screen.getByText(/Restored 1 person, .* and 300 photos\./)).toBeVisible();
    expect(services.photos.files.size).toBe(300);
  });

  test("lets a wrong passphrase be tried again", async () => {
    await backUp(services);
    await chooseFolder();
    await openWith("something else");
    expect(screen.getByRole("alert", { name: /not the passphrase/ })).toBeVisible();

    await openWith(PASSPHRASE);

    expect(screen.getByText(/^Saved on March 10, 2027 at 12:00/)).toBeVisible();
  });

  test("does not call a passphrase wrong for a folder that it was not tried on", async () => {
    await backUp(services);
    await chooseFolder();
    await openWith("something else");

    await tap("Choose another folder");

    expect(screen.queryByText(/not the passphrase/)).toBeNull();
  });

  test("first says what the folder lacks, and changes nothing", async () => {
    const [photo] = await givenPhotos(services, maya, 3);
    await exportCopy(services);
    await givenPerson(services, { name: "Bo" });
    files.delete(`photos/${photo}.jpg`);

    await chooseFolder();

    expect(screen.getByText(/The folder lacks 1 photo:/)).toBeVisible();
    expect(await countRows(services, "people")).toBe(2);
  });

  test("refuses a wrong folder with the cause", async () => {
    await chooseFolder();

    expect(screen.getByRole("alert", { name: /holds no whole backup/ })).toBeVisible();
  });

  test("leaves a refusal behind on going back", async () => {
    await chooseFolder();

    await tap("Back");

    expect(screen.queryByText(/holds no whole backup/)).toBeNull();
  });

  test("after deleting everything brings back the backup's date", async () => {
    await exportCopy(services);
    await deleteAllData(services);
    services.clock.advanceDays(5);
    await chooseFolder();

    await replaceJournal();
    await tap("Done");

    expect(screen.getByText("Last saved on March 10, 2027")).toBeVisible();
  });

  test("leaves People unfiltered", async () => {
    await exportCopy(services);
    await chooseFolder();
    act(() => filterPeople("distant"));

    await replaceJournal();
    await tap("Done");
    await tap("People", "tab");

    expect(screen.getByRole("button", { name: /^Maya,/ })).toBeVisible();
  });
});

test("going back from a restore on the welcome card goes on, and not back to the greeting", async () => {
  await exportCopy(services);
  await openApp(services, { firstRun: true });
  await tap("Restore a backup");
  await tap("Choose the folder");
  await tap("Restore this backup");

  await tap("Back");

  expect(screen.getByText("A gentle nudge")).toBeVisible();
});

test("an archive that has just been finished offers a backup", async () => {
  await openApp(services, { url: `/archives/${await givenArchive(services)}` });

  expect(screen.getByText(/new or lost phone/)).toBeVisible();
});

describe("the card on People", () => {
  beforeEach(async () => {
    services.clock.advanceDays(30);
    await openApp(services);
  });

  test("leads to a backup, and is gone after it", async () => {
    await tap("Save a backup");
    await saveWithNew(PASSPHRASE);
    await tap("Done");

    expect(screen.queryByText(/new or lost phone/)).toBeNull();
  });

  test("is gone after Later", async () => {
    expect(screen.getByText(/new or lost phone/)).toBeVisible();

    await tap("Later");

    expect(screen.queryByText(/new or lost phone/)).toBeNull();
  });
});
