import { router } from "expo-router";
import { changeInterval } from "@/actions/people/changeInterval";
import type { NextStep } from "@/domain/reports/notes/note";
import type { PersonReport } from "@/domain/reports/personReport";
import type { TrackerKind } from "@/domain/trackers";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { useSetSpace } from "./people";
import { useAction } from "./useAction";

export function useNextStep(person: PersonReport["person"]): (step: NextStep) => unknown {
  const { device } = useServices();
  const saveInterval = useAction(changeInterval);
  const setSpace = useSetSpace(person.id);
  const { id: personId } = person;

  function openTracker(kind: TrackerKind): void {
    const trackerId = person.trackerIds[kind];
    if (trackerId) router.navigate(`/trackers/${trackerId}`);
    else router.navigate({ pathname: "/trackers/new", params: { personId, kind } });
  }

  async function adoptInterval(days: number): Promise<void> {
    if (!(await saveInterval(personId, days)).ok) return;
    showToast(`The reminder is now every ${days} days, and the chart is redrawn`, {
      label: "Undo",
      onPress: () => saveInterval(personId, person.reminderDays),
    });
  }

  async function offerSpace(): Promise<void> {
    const agreed = await device.confirm({
      // The system's question would stay above the app lock, so it names nobody.
      title: "Take some space?",
      message: "Reminders, notes and suggestions about them stop until you end it on their page.",
      confirmLabel: "Take space",
    });
    if (agreed) await setSpace(true);
  }

  return (step) => {
    switch (step.does) {
      case "reach-out":
        return router.navigate(`/people/${personId}/log-contact`);
      case "change-stage":
        return router.navigate(`/people/${personId}/stage`);
      case "take-space":
        return offerSpace();
      case "add-to-tracker":
        return openTracker(step.kind);
      case "open-tracker":
        return router.navigate(`/trackers/${step.trackerId}`);
      case "set-interval":
        return adoptInterval(step.days);
    }
  };
}
