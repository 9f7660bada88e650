import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { aContact, ago } from "../builders";

export const contactsCases = {
  logContact: (on, the) => logContact(on, the.maya, aContact(), [the.openItem]),
  editContact: (on, the) => editContact(on, the.contact, aContact({ at: ago(20) })),
  deleteContact: (on, the) => deleteContact(on, the.contact),
};
