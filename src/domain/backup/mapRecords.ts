import { LIST_NAMES, type ListName } from "./format";

// Hermes has no JIT, so a long journal takes seconds. A batch takes a fraction of one.
const BATCH_RECORDS = 1000;

/** Is awaited between two batches, with how many percent are done. Rejecting stops the work. */
export type Pause = (percent: number) => Promise<void>;

/** Converts each record of each list, a batch at a time. */
export async function mapRecords<From, To>(
  lists: Record<ListName, From[]>,
  convert: (record: From, list: ListName, index: number) => To,
  pause?: Pause,
): Promise<Record<ListName, To[]>> {
  const total = LIST_NAMES.reduce((sum, name) => sum + lists[name].length, 0);
  const converted = {} as Record<ListName, To[]>;
  let done = 0;
  for (const name of LIST_NAMES) {
    converted[name] = [];
    for (const [index, record] of lists[name].entries()) {
      converted[name].push(convert(record, name, index));
      done += 1;
      if (done % BATCH_RECORDS === 0) await pause?.(Math.floor((100 * done) / total));
    }
  }
  return converted;
}
