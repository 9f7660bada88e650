import { compareNames } from "./text";
import { counted } from "./wording";

const MOST_NAMES_LISTED = 4;

/** "Ella", "Ella, Mum and Noor", "Ana, Bo, Cy and 4 others" */
export function listNames(names: readonly string[]): string {
  const parts = [...names].sort(compareNames);
  if (parts.length > MOST_NAMES_LISTED) {
    const unlisted = parts.splice(MOST_NAMES_LISTED - 1);
    parts.push(counted(unlisted.length, "other"));
  }
  const last = parts.pop() ?? "";
  return parts.length === 0 ? last : `${parts.join(", ")} and ${last}`;
}
