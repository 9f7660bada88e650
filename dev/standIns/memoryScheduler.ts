import { notificationIdOf, type OccasionScreen } from "@/domain/notifications";
import type { Clock } from "@/services/clock";
import type {
  PermissionState,
  ReminderResponse,
  ReminderScheduler,
} from "@/services/reminderScheduler";

const IOS_PENDING_LIMIT = 64;

export interface MemoryNotification {
  id: string;
  personId: string;
  dueAt: Date;
  text: string;
  opens: OccasionScreen | undefined;
}

export interface MemoryScheduler extends ReminderScheduler {
  pending: () => MemoryNotification[];
  /** Those whose time has come, and that have not been dismissed. */
  fired: () => MemoryNotification[];
  setPermission: (state: PermissionState) => void;
  /** Taps a notification. With nothing listening yet, it is the tap that launches the app. */
  respond: (response: ReminderResponse) => void;
}

/** Behaves as iOS does: it refuses a time in the past, and drops what it has no room for. */
export function createMemoryScheduler(clock: Clock): MemoryScheduler {
  const notifications = new Map<string, MemoryNotification>();
  let permission: PermissionState = "granted";
  let listener: ((response: ReminderResponse) => void) | undefined;
  const unheard: ReminderResponse[] = [];

  const hasFired = ({ dueAt }: MemoryNotification): boolean =>
    dueAt.getTime() <= clock.now().getTime();
  const pending = (): MemoryNotification[] =>
    [...notifications.values()].filter((one) => !hasFired(one));
  const fired = (): MemoryNotification[] => [...notifications.values()].filter(hasFired);

  return {
    async schedule(personId, dueAt, text, opens) {
      if (permission !== "granted") return null;
      if (dueAt <= clock.now()) throw new Error("A notification cannot be scheduled in the past.");
      const id = notificationIdOf({ subjectId: personId, at: dueAt });
      notifications.delete(id);
      if (pending().length < IOS_PENDING_LIMIT)
        notifications.set(id, { id, personId, dueAt, text, opens });
      return id;
    },
    cancel: async (id) => void notifications.delete(id),
    permissionState: async () => permission,
    async requestPermission() {
      if (permission === "askable") permission = "granted";
      return permission;
    },
    listPending: async () => pending(),
    listDelivered: async () => fired(),
    onResponse(newListener) {
      listener = newListener;
      for (const response of unheard.splice(0)) newListener(response);
      return () => (listener = undefined);
    },
    pending,
    fired,
    setPermission: (state) => (permission = state),
    respond: (response) => (listener ? listener(response) : unheard.push(response)),
  };
}
