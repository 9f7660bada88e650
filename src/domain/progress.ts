/** Which one of how many is being worked on, counting from 1. */
export interface Progress {
  current: number;
  total: number;
}

export type OnProgress = (progress: Progress) => void;
