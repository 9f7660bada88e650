import { router } from "expo-router";
import type { ReactNode } from "react";
import type { TrackerKind } from "@/domain/trackers";
import { useItemStanding } from "@/hooks/itemStanding";
import { useShowTick } from "@/hooks/trackerItems";
import { useToday } from "@/state/now";
import { Checkbox } from "@/ui/Checkbox";

interface Props {
  item: { id: string; text: string };
  kind: TrackerKind;
  isTicked: boolean;
  /** Hears at once what the box should show, and again if that fails or is undone. */
  onTick?: ((isTicked: boolean) => void) | undefined;
}

/** The box that ticks an item. Its words are a control of their own. */
export function ItemTick({ item: { id, text }, kind, isTicked, onTick }: Props): ReactNode {
  const today = useToday();
  const showTick = useShowTick(id);
  const { tick, reopen } = useItemStanding(id, kind, onTick);
  const addOutcome = {
    label: "Add how it went",
    onPress: () => router.navigate({ pathname: "/items/[id]", params: { id, focus: "outcome" } }),
  };

  async function change(checked: boolean): Promise<void> {
    showTick(checked ? today : null);
    onTick?.(checked);
    if (!(await (checked ? tick(addOutcome) : reopen()))) onTick?.(!checked);
  }

  return <Checkbox label={text} hideLabel checked={isTicked} onChange={change} />;
}
