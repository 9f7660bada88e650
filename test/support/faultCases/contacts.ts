import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteGathering } from "@/actions/contacts/deleteGathering";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { listPeople } from "@/db/people";
import { aContact, ago, TODAY } from "../builders";

const everyone = async (services) => (await services.db.read(listPeople)).map(({ id }) => id);
const nextTime = { text: "How the scan went", plannedOn: TODAY + 3 };

export const contactsCases = {
  logContact: (on, the) => logContact(on, the.maya, aContact({ nextTime }), [the.openItem]),
  logGathering: async (on) => logContact(on, await everyone(on), aContact()),
  editContact: (on, the) => editContact(on, the.contact, aContact({ at: ago(20) })),
  addCompany: async (on, the) => editContact(on, the.contact, { companionIds: await everyone(on) }),
  deleteContact: (on, the) => deleteContact(on, the.contact),
  deleteGathering: (on, the) => deleteGathering(on, the.contact),
};
