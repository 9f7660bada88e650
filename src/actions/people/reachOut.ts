import { Refusal } from "@/domain/failures";
import { type ReachKind, reachUrl } from "@/domain/phoneNumbers";
import type { Services } from "@/services/services";

/** Opens the phone's own app. It logs nothing: the phone never says whether anyone was reached. */
export async function reachOut(
  { device }: Services,
  kind: ReachKind,
  phone: string,
): Promise<void> {
  try {
    await device.openUrl(reachUrl(kind, phone));
  } catch (cause) {
    // Either there is no such app, or the user cancelled iOS's own question before a call.
    throw new Refusal(`The ${kind} was not started.`, { cause });
  }
}
