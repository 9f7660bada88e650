import { letItemGo } from "@/actions/trackers/letItemGo";
import { restoreStanding } from "@/actions/trackers/restoreStanding";
import { tickItem } from "@/actions/trackers/tickItem";
import { dayOf } from "@/domain/days";
import { doneLabel } from "@/domain/itemWording";
import { completionMessage, doneLabels, type Standing, type TrackerKind } from "@/domain/trackers";
import { useServices } from "@/state/ServicesProvider";
import { type Offer, showToast, useToast } from "@/state/toast";
import { useAction } from "./useAction";

/** Each says whether it was saved, and shows a toast that offers Undo. */
interface StandingControls {
  tick: (...otherOffers: Offer[]) => Promise<boolean>;
  reopen: () => Promise<boolean>;
  letGo: () => Promise<boolean>;
}

/** The tick that the Undo of an untick would put back. */
const removedTicks = new WeakMap<Offer, { itemId: string; before: Standing }>();

function findTickJustRemoved(itemId: string): Standing | undefined {
  const undo = useToast.getState().toast?.offers[0];
  const removed = undo && removedTicks.get(undo);
  return removed?.itemId === itemId ? removed.before : undefined;
}

/** `onUndo` hears whether the item is done again. */
export function useItemStanding(
  itemId: string,
  kind: TrackerKind,
  onUndo?: (isDone: boolean) => void,
): StandingControls {
  const { device, clock } = useServices();
  const setDone = useAction(tickItem);
  const release = useAction(letItemGo);
  const restore = useAction(restoreStanding);

  const undoTo = (before: Standing): Offer => ({
    label: "Undo",
    async onPress() {
      if ((await restore(itemId, before)).ok) onUndo?.(before.doneOn !== null);
    },
  });

  return {
    async tick(...otherOffers) {
      device.lightHaptic();
      // Ticking again while the untick's toast still shows mends a slip, so the old day stays.
      const earlier = findTickJustRemoved(itemId);
      const outcome = await (earlier ? restore(itemId, earlier) : setDone(itemId, true));
      if (!outcome.ok) return false;
      const { before, completion } = outcome.value;
      const when = earlier?.doneOn
        ? doneLabel(kind, earlier.doneOn, dayOf(clock.now()))
        : `${doneLabels[kind]} today`;
      showToast(completion ? completionMessage(completion) : when, undoTo(before), ...otherOffers);
      return true;
    },

    async reopen() {
      const outcome = await setDone(itemId, false);
      if (!outcome.ok) return false;
      const { before } = outcome.value;
      const undo = undoTo(before);
      if (before.doneOn !== null) removedTicks.set(undo, { itemId, before });
      showToast("Open again", undo);
      return true;
    },

    async letGo() {
      const outcome = await release(itemId);
      if (outcome.ok) showToast("Let go. It stays in its place.", undoTo(outcome.value.before));
      return outcome.ok;
    },
  };
}
