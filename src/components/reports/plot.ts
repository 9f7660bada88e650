import type { Trend } from "@/domain/reports/trend";

export interface Box {
  width: number;
  height: number;
  /** Room at each edge, so that a dot on the edge is whole. */
  inset: number;
}

interface Point {
  x: number;
  y: number;
}

export function xOfWeek(week: number, weeks: number, { width, inset }: Box): number {
  return inset + (week / (weeks - 1)) * (width - 2 * inset);
}

export function weekAtX(x: number, weeks: number, { width, inset }: Box): number {
  const week = Math.round(((x - inset) / (width - 2 * inset)) * (weeks - 1));
  return Math.max(0, Math.min(weeks - 1, week));
}

export function yOfScore(score: number, { height, inset }: Box): number {
  return inset + (1 - score / 100) * (height - 2 * inset);
}

export function plotTrend(trend: Trend, box: Box): Point[] {
  return trend.flatMap((score, week) =>
    score === null ? [] : { x: xOfWeek(week, trend.length, box), y: yOfScore(score, box) },
  );
}

export function svgPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(" ");
}
