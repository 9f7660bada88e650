export const MAX_QUEUED_REPORTS = 20;
const MAX_FRAMES = 30;

/** It has no message, because a message can quote the journal. */
export interface CrashReport {
  type: string;
  frames: string[];
}

const FRAME = /^\s+at (?:async |new )?([\w$.<>?]+ )?.*?([\w.[\]-]+:\d+:\d+)\)?$/;

export function crashReportOf(thrown: unknown): CrashReport {
  if (!(thrown instanceof Error)) return { type: typeof thrown, frames: [] };
  const frames = stackAfterMessage(thrown)
    .split("\n")
    .flatMap((line) => {
      const [, caller = "", place] = FRAME.exec(line) ?? [];
      return place ? caller + place : [];
    });
  return { type: thrown.name, frames: frames.slice(0, MAX_FRAMES) };
}

// A stack starts with the message, whose lines may look like frames. If its end cannot be found,
// none of the stack is safe to keep.
function stackAfterMessage({ stack = "", message }: Error): string {
  const start = stack.indexOf(message);
  return start === -1 ? "" : stack.slice(start + message.length);
}
