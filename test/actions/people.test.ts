import { addPerson } from "@/actions/people/addPerson";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { formatBirthday } from "@/domain/birthdays";
import { aPerson, givenPerson, profileOf } from "../support/builders";
import { createTestServices, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const stageChanges = () => select(services, "select from_stage, to_stage from stage_changes");

test("a birthday entered in Berlin reads the same in Los Angeles", async () => {
  setTimeZone("Europe/Berlin");
  const maya = await givenPerson(services, { birthday: "1990-03-14" });

  setTimeZone("America/Los_Angeles");

  expect(formatBirthday((await profileOf(services, maya)).birthday)).toBe("March 14, 1990");
});

test("a name that looks like SQL stays text", async () => {
  const name = `Rob'); drop table people; -- "?1"`;

  const { id } = await addPerson(services, aPerson({ name }));

  expect(await profileOf(services, id)).toMatchObject({ name });
});

test("adding a person is not a stage change", async () => {
  await givenPerson(services, { stage: "drifting" });

  expect(await stageChanges()).toEqual([]);
});

test("a stage changed in the editor is recorded", async () => {
  const maya = await givenPerson(services);

  await editPerson(services, maya, aPerson({ stage: "steady" }));

  expect(await stageChanges()).toEqual([["active", "steady"]]);
});

test("choosing the stage that a person already has records nothing", async () => {
  await changeStage(services, await givenPerson(services), "active");

  expect(await stageChanges()).toEqual([]);
});

describe("beside a bystander", () => {
  const TABLES = ["people", "interactions", "reminders", "stage_changes", "score_history"];
  const allRows = () =>
    Promise.all(TABLES.map((table) => select(services, `select * from ${table}`)));

  async function givenSteadyFriend(name) {
    const id = await givenPerson(services, { name, contactsAgo: [20] });
    await changeStage(services, id, "steady");
    return id;
  }

  test("deleting a person removes all their rows, and no others", async () => {
    await givenSteadyFriend("Jonas");
    const before = await allRows();
    const maya = await givenSteadyFriend("Maya");

    await deletePerson(services, maya);

    expect(await allRows()).toEqual(before);
  });

  test("editing a person changes nobody else", async () => {
    const jonas = await givenSteadyFriend("Jonas");
    const maya = await givenSteadyFriend("Maya");
    const before = await profileOf(services, jonas);
    const changes = { name: "Maja", stage: "distant", reminderDays: 7, phone: "555 0142" };

    await editPerson(services, maya, aPerson(changes));

    expect(await profileOf(services, maya)).toMatchObject(changes);
    expect(await profileOf(services, jonas)).toEqual(before);
  });
});

test("editing someone who was deleted is refused", async () => {
  await expect(editPerson(services, "gone", aPerson())).rejects.toThrow(
    "no longer in your journal",
  );
});
