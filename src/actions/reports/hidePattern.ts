import { deleteHiddenPattern, saveHiddenPattern } from "@/db/hidden";
import type { CircleKind } from "@/domain/reports/circle/pattern";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function hidePattern(services: Services, kind: CircleKind): Promise<void> {
  return commit(services, ({ tx, now }) => saveHiddenPattern(tx, { kind, hiddenAt: now }));
}

export function showPatternAgain(services: Services, kind: CircleKind): Promise<void> {
  return commit(services, ({ tx }) => deleteHiddenPattern(tx, kind));
}
