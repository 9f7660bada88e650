import { finishWelcome } from "@/actions/settings/finishWelcome";
import { updateDeviceState } from "@/db/deviceState";
import type { Services } from "@/services/services";
import { createMemoryScheduler } from "../standIns/memoryScheduler";
import { addSampleArchives } from "./addSampleArchives";
import { addSampleDetails } from "./addSampleDetails";
import { addSamplePeople } from "./addSamplePeople";
import { addSamplePhotos } from "./addSamplePhotos";
import { addSampleTrackers } from "./addSampleTrackers";
import { createStory, type FindPicture } from "./story";

/** Lives through a year in an empty journal, by the app's own actions and in one transaction. */
export function loadSample(services: Services, findPicture: FindPicture): Promise<void> {
  // The past has no notifications. The next launch schedules those that are still to come.
  const reminders = createMemoryScheduler(services.clock);
  reminders.setPermission("denied");

  return services.db.write(async (tx) => {
    const story = createStory({
      ...services,
      reminders,
      db: {
        ...services.db,
        read: (work) => work(tx),
        write: (work) => work(tx),
        purgeLog: async () => {},
        vacuum: async () => {},
      },
    });
    await addSamplePeople(story);
    await addSampleDetails(story);
    await addSampleTrackers(story);
    await addSamplePhotos(story, findPicture);
    await addSampleArchives(story);
    await finishWelcome(story.back(0));
    await updateDeviceState(tx, { scoredOn: null });
  });
}
