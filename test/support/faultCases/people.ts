import { addPerson } from "@/actions/people/addPerson";
import { catchUpWith } from "@/actions/people/catchUpWith";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { endSpace } from "@/actions/people/endSpace";
import { orderPeople } from "@/actions/people/orderPeople";
import { takeSpace } from "@/actions/people/takeSpace";
import { undoCatchUp } from "@/actions/people/undoCatchUp";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { findContact } from "@/db/contacts";
import { listPeople } from "@/db/people";
import { findReminder } from "@/db/reminders";
import { aPerson, TODAY } from "../builders";

const whoHasSpace = async (on) =>
  (await on.db.read(listPeople)).find(({ rest }) => rest === "space").id;

const asCaughtUp = (on, contactId) =>
  on.db.read(async (tx) => {
    const contact = await findContact(tx, contactId);
    return { contact, reminderBefore: await findReminder(tx, contact.personId) };
  });

export const peopleCases = {
  addPerson: (on) => addPerson(on, aPerson()),
  addPersonLastInTouch: (on) => addPerson(on, aPerson(), TODAY - 40),
  catchUpWith: (on, the) => catchUpWith(on, the.maya, TODAY),
  takeSpace: (on, the) => takeSpace(on, the.maya),
  endSpace: async (on) => endSpace(on, await whoHasSpace(on)),
  undoCatchUp: async (on, the) => undoCatchUp(on, await asCaughtUp(on, the.contact)),
  orderPeople: (on) => orderPeople(on, "score"),
  editPerson: (on, the) => editPerson(on, the.maya, aPerson({ name: "Maja", stage: "steady" })),
  changeStage: (on, the) => changeStage(on, the.maya, "farewell"),
  changeInterval: (on, the) => changeInterval(on, the.maya, 90),
  deletePerson: (on, the) => deletePerson(on, the.maya),
  snoozeReminder: (on, the) => snoozeReminder(on, the.maya),
};
