import { addPerson } from "@/actions/people/addPerson";
import { changeInterval } from "@/actions/people/changeInterval";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { aPerson } from "../builders";

export const peopleCases = {
  addPerson: (on) => addPerson(on, aPerson()),
  editPerson: (on, the) => editPerson(on, the.maya, aPerson({ name: "Maja", stage: "steady" })),
  changeStage: (on, the) => changeStage(on, the.maya, "farewell"),
  changeInterval: (on, the) => changeInterval(on, the.maya, 90),
  deletePerson: (on, the) => deletePerson(on, the.maya),
  snoozeReminder: (on, the) => snoozeReminder(on, the.maya),
};
