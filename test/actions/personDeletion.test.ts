import { leaveOutPhoto } from "@/actions/archives/leaveOutPhoto";
import { logContact } from "@/actions/contacts/logContact";
import { editPerson } from "@/actions/people/editPerson";
import { countUnarchived } from "@/db/archiveHoldings";
import { describeDeletion } from "@/domain/personDeletion";
import { givenArchive, givenDraft, givenNote } from "../support/archives";
import { aContact, aPerson, givenPerson, TODAY } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

let services, maya, tomas, photos;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  await givenPhotos(services, maya, 1);
  await givenNote(services, maya, "Not about Tomas");

  tomas = await givenPerson(services, { name: "Tomas" });
  photos = await givenPhotos(services, tomas, 2);
  await givenNote(services, tomas, "A whole bag of chips");
  await givenNote(services, tomas, "The scan was bad", { warmth: 4 });
});

const question = async (personId = tomas) =>
  describeDeletion(await services.db.read((tx) => countUnarchived(tx, personId, TODAY)));

describe("the question before deleting a person", () => {
  test("counts nothing for someone with no photo or note", async () => {
    expect(await question(await givenPerson(services))).toBe(
      "Their contacts, photos, trackers and reminder go with them.",
    );
  });

  test("counts everything when the archive took nothing", async () => {
    await givenArchive(services, { personId: tomas, reason: "had-to-leave" });

    expect(await question()).toContain("2 photos and 2 notes that no archive holds");
  });

  test("leaves out what an archive holds, and says that it stays", async () => {
    await givenArchive(services, { personId: tomas });

    expect(await question()).toContain(
      ". 1 note that no archive holds will be gone for good. Each farewell archive stays",
    );
  });

  test("leaves out what their draft will take, and says that it takes it", async () => {
    await leaveOutPhoto(services, await givenDraft(services, tomas), photos[0]);

    expect(await question()).toMatch(/1 photo and 1 note that .* draft stays, and first takes in/);
  });

  test("leaves out a gathering's note, which the others keep", async () => {
    await logContact(services, [tomas, maya], aContact({ note: "All three of us" }));

    expect(await question()).toContain("2 notes");
  });

  test("names the notes on their page", async () => {
    await editPerson(services, tomas, aPerson({ name: "Tomas", notes: "Call on Sundays" }));

    expect(await question()).toContain("So do the notes on their page.");
  });
});

test("of three notes, the two that a draft will take are not counted as lost", async () => {
  await givenNote(services, tomas, "The long way home");
  await givenDraft(services, tomas);

  expect(await question()).toContain(" 1 note that no archive holds");
});
