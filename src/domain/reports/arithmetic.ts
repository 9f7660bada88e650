export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Rounded to a whole number, a half upwards. Null for no values. */
export function mean(values: readonly number[]): number | null {
  // Unlike Math.round, this never gives a negative zero.
  return values.length === 0 ? null : Math.floor(sum(values) / values.length + 0.5);
}

/** Rounded to a whole number. Null for no values. */
export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}
