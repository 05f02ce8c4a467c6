import { MAX_SCORE } from "@/contract/fields";

import type { ScoreScale } from "../types";
import { foldCell, mostly } from "./cell-text";
import { readScore, type ScoreReading } from "./score-cell";

const STATED_SCALE =
  /(?:\/|of|sur|\b[01]\s*(?:[-–~〜]|to)|[([])\s*(100|20|10|5)(?![\d%])|(100|20|10|5)(?:点満点|段階)/;

/** The scale that a column's name gives away: "Score /10", "Rating (1–5)", "Stars". */
export function scaleInName(name: string): ScoreScale | null {
  const text = foldCell(name);
  const stated = STATED_SCALE.exec(text);
  if (stated) return Number(stated[1] ?? stated[2]) as ScoreScale;
  if (text.includes("%")) return 100;
  return /stars|[★⭐]/.test(text) ? 5 : null;
}

/** Null where the scores leave real doubt, so that one typo can't rescale a whole list. */
export function guessScale(cells: string[], stated: ScoreScale | null): ScoreScale | null {
  const readings = cells.map(readScore).filter((reading) => reading !== null);
  const values = readings
    .filter(({ value, outOf }) => outOf === null && value > 0 && value <= MAX_SCORE)
    .map(({ value }) => value);
  if (values.length === 0) return stated ?? 100;
  if (stated && !mostly(values, (value) => value > stated)) return stated;

  const highest = values.reduce((top, value) => Math.max(top, value));
  if (highest > 20) return mostly(values, (value) => value > 10) ? 100 : null;
  if (highest > 10) return null;
  if (highest > 5) return mostly(values, (value) => value <= 5) ? null : 10;
  return scaleOfLowScores(readings);
}

function scaleOfLowScores(readings: ScoreReading[]): ScoreScale | null {
  const tops = new Set(readings.map(({ outOf, inStars }) => outOf ?? (inStars ? 5 : null)));
  tops.delete(null);
  const [top] = tops;
  return tops.size === 1 && (top === 5 || top === 10) ? top : null;
}
