import { z } from "zod";
import type { Day } from "./days";
import { type ItemState, itemState } from "./itemState";
import { type ItemDetails, itemSchema, type TrackerItem } from "./trackers";

/**
 * An item can be ticked, reopened or let go under its open form. Only the fields that it then has
 * are taken from the form, so Save never undoes that. `doneOn` is null until a day is picked.
 */
export function itemFormSchema(today: Day, item: TrackerItem): z.ZodType<ItemDetails, ItemDetails> {
  return z
    .custom<ItemDetails>()
    .transform(({ text, plannedOn, doneOn, outcome, letGoReason }): ItemDetails => {
      const shown: Record<ItemState, Partial<ItemDetails>> = {
        open: { plannedOn },
        done: { doneOn: doneOn ?? item.doneOn, outcome },
        letGo: { letGoReason },
      };
      return { ...item, text, ...shown[itemState(item)] };
    })
    .pipe(itemSchema(today, item));
}
