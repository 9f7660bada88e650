/** A stretch of a sorted list. */
export interface Page {
  offset: number;
  limit: number;
}
