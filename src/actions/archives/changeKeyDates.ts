import { findArchive, updateArchive } from "@/db/archives";
import { checked, existing } from "@/domain/failures";
import { type KeyDateChange, keyDateSchema, withKeyDateChange } from "@/domain/keyDates";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function changeKeyDates(
  services: Services,
  archiveId: string,
  { remove, add }: KeyDateChange,
): Promise<void> {
  return commit(services, async ({ tx }) => {
    const { keyDates } = existing(await findArchive(tx, archiveId), "archive");
    const change = { remove, add: add && checked(keyDateSchema, add) };
    await updateArchive(tx, archiveId, { keyDates: withKeyDateChange(keyDates, change) });
  });
}
