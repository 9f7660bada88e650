import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setNamesShown } from "../steps/setNamesShown";

export function setNamesInNotifications(services: Services, areShown: boolean): Promise<void> {
  return commit(services, ({ tx }) => setNamesShown(tx, areShown));
}
