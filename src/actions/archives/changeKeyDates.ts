import { findArchive, updateArchive } from "@/db/archives";
import { checked, existing } from "@/domain/failures";
import { type KeyDateChange, keyDateSchema, withKeyDateChange } from "@/domain/keyDates";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { beginDraft } from "../steps/settleDrafts";

export function changeKeyDates(
  services: Services,
  archiveId: string,
  { remove, add }: KeyDateChange,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx, today } = change;
    const archive = existing(await findArchive(tx, archiveId), "archive");
    const keyDates = withKeyDateChange(archive.keyDates, {
      remove,
      add: add && checked(keyDateSchema(today), add),
    });
    await updateArchive(tx, archiveId, { keyDates });
    await beginDraft(change, archiveId);
  });
}
