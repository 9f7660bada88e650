import { updateDeviceState } from "@/db/deviceState";
import type { PeopleOrder } from "@/domain/peopleList";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

export function orderPeople(services: Services, peopleOrder: PeopleOrder): Promise<void> {
  return commitQuietly(services, ({ tx }) => updateDeviceState(tx, { peopleOrder }));
}
