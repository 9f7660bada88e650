const NAMED = 2;

/** "Amara", "Amara and Daniel", "Amara, Daniel and Sam", "Amara, Daniel and 2 more" */
export function someNames(names: readonly string[]): string {
  const rest = names.length - NAMED;
  const parts = rest > 1 ? [...names.slice(0, NAMED), `${rest} more`] : names;
  return joinedWithAnd(parts);
}

export function joinedWithAnd(parts: readonly (string | number)[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");
}
