import { addPerson } from "@/actions/people/addPerson";
import { catchUpWith } from "@/actions/people/catchUpWith";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { takeSpace } from "@/actions/people/takeSpace";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { aPerson, TODAY } from "../builders";

export const peopleCases = {
  addPerson: (on) => addPerson(on, aPerson()),
  addPersonLastInTouch: (on) => addPerson(on, aPerson(), TODAY - 40),
  catchUpWith: (on, the) => catchUpWith(on, the.maya, TODAY),
  takeSpace: (on, the) => takeSpace(on, the.maya),
  editPerson: (on, the) => editPerson(on, the.maya, aPerson({ name: "Maja", stage: "steady" })),
  changeStage: (on, the) => changeStage(on, the.maya, "farewell"),
  changeInterval: (on, the) => changeInterval(on, the.maya, 90),
  deletePerson: (on, the) => deletePerson(on, the.maya),
  snoozeReminder: (on, the) => snoozeReminder(on, the.maya),
};
