import { and, eq } from "drizzle-orm";
import type { HiddenAt } from "@/domain/reports/bond";
import type { Tx } from "./database";
import { hiddenNotes, hiddenPatterns } from "./schema";

export async function saveHiddenNote(tx: Tx, note: typeof hiddenNotes.$inferInsert): Promise<void> {
  await tx
    .insert(hiddenNotes)
    .values(note)
    .onConflictDoUpdate({ target: [hiddenNotes.personId, hiddenNotes.kind], set: note });
}

/** Of one kind, or of every kind. */
export async function deleteHiddenNotes(tx: Tx, personId: string, kind?: string): Promise<void> {
  const isOfKind = kind === undefined ? undefined : eq(hiddenNotes.kind, kind);
  await tx.delete(hiddenNotes).where(and(eq(hiddenNotes.personId, personId), isOfKind));
}

export async function readHiddenPatterns(tx: Tx): Promise<HiddenAt> {
  const rows = await tx.select().from(hiddenPatterns);
  return Object.fromEntries(rows.map(({ kind, hiddenAt }) => [kind, hiddenAt.getTime()]));
}

export async function saveHiddenPattern(
  tx: Tx,
  pattern: typeof hiddenPatterns.$inferInsert,
): Promise<void> {
  await tx
    .insert(hiddenPatterns)
    .values(pattern)
    .onConflictDoUpdate({ target: hiddenPatterns.kind, set: pattern });
}

export async function deleteHiddenPattern(tx: Tx, kind: string): Promise<void> {
  await tx.delete(hiddenPatterns).where(eq(hiddenPatterns.kind, kind));
}
