import { MAX_SCORE } from "@/contract/fields";

import type { ScoreScale } from "../types";
import { foldCell } from "./cell-text";

export interface ScoreReading {
  value: number;
  /** Null for a bare number, which takes its column's scale. */
  outOf: number | null;
  inStars: boolean;
}

/** What AniList itself stores for its sad, neutral and happy face. */
const FACE_SCORES = [0, 35, 60, 85];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?(?:e\+\d\d)?|[.,]\d+)`;
const BARE = new RegExp(String.raw`^['+]?${NUMBER}\s*(?:points?|pts?|点)?$`);
/** As in MyAnimeList's menu: "(9) Great". */
const LABELLED = /^\((\d+)\) [a-z ]+$/;
const FRACTION = new RegExp(
  String.raw`^${NUMBER}\s*点?\s*(?:/|out of|of)\s*${NUMBER}\s*(?:stars?|points?|点|[★⭐])?$`,
);
const PERCENT = new RegExp(String.raw`^${NUMBER}\s*%$`);
const COUNTED_STARS = new RegExp(String.raw`^[★☆⭐星]?\s*${NUMBER}\s*(?:stars?|[★☆⭐つ])?$`);
const DRAWN_STARS = /^([★⭐*]*)(\.5)?(☆*)$/;

export function readScore(cell: string): ScoreReading | null {
  const text = foldCell(cell.replace(/ ?½/, ".5").replace(/\ufe0f/g, ""));

  const bare = BARE.exec(text) ?? LABELLED.exec(text);
  if (bare) return { value: toNumber(bare[1]), outOf: null, inStars: false };

  const share = FRACTION.exec(text) ?? PERCENT.exec(text);
  if (share) {
    const outOf = share[2] ? toNumber(share[2]) : 100;
    return outOf > 0 ? { value: toNumber(share[1]), outOf, inStars: false } : null;
  }

  const counted = COUNTED_STARS.exec(text);
  if (counted) return { value: toNumber(counted[1]), outOf: null, inStars: true };

  const [, filled = "", half, hollow] = DRAWN_STARS.exec(text.replace(/ /g, "")) ?? [];
  const value = filled.length + (half ? 0.5 : 0);
  // Hollow stars alone mean no stars to some people and that many stars to others.
  if (value === 0) return null;
  return { value, outOf: hollow ? Math.ceil(value) + hollow.length : null, inStars: true };
}

/** The score out of 100 before rounding, or null where it is over the top of its scale. */
export function exactScore({ value, outOf }: ScoreReading, scale: ScoreScale): number | null {
  if (outOf === null && scale === 3) return FACE_SCORES[value] ?? null;
  const top = outOf ?? scale;
  // To six places, since 8.7 × 100 ÷ 10 isn't quite 87 in floating point.
  return value > top ? null : Math.round((value * MAX_SCORE * 1e6) / top) / 1e6;
}

function toNumber(digits: string): number {
  return Number(digits.replace(",", "."));
}
