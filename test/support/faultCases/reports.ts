import { confirmSuggestion, undoConfirm } from "@/actions/reports/confirmSuggestion";
import { declineSuggestion } from "@/actions/reports/declineSuggestion";
import { hideNote, showNotesAgain } from "@/actions/reports/hideNote";
import { hidePattern } from "@/actions/reports/hidePattern";
import { refreshScores } from "@/actions/scores/refreshScores";
import { ago } from "../builders";
import { select } from "../services";

const daysLater = (days, on) => ({ ...on, clock: { ...on.clock, now: () => ago(-days) } });

export const reportsCases = {
  refreshScores: (on) => refreshScores(daysLater(20, on)),
  hideNote: (on, the) => hideNote(on, the.maya, "warming"),
  showNotesAgain: (on, the) => showNotesAgain(on, the.maya),
  hidePattern: (on) => hidePattern(on, "group-quiet"),
  confirmSuggestion: (on, the) => confirmSuggestion(on, the.longSilent, "distant"),
  async undoConfirm(on) {
    const [[personId, moveId]] = await select(
      on,
      "select person_id, id from stage_changes order by sequence desc",
    );
    await undoConfirm(on, personId, moveId);
  },
  declineSuggestion: (on, the) => declineSuggestion(on, the.maya),
};
