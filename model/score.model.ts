import { MAX_SCORE } from "@/contract/fields";

/** 0 is a score. Null is none. */
export type Score = number | null;

export const STARTING_SCORE = 50;

export function clampScore(value: number): number {
  return Math.max(0, Math.min(MAX_SCORE, Math.round(value)));
}

export function stepScore(score: Score, step: number): number {
  return score === null ? STARTING_SCORE : clampScore(score + step);
}

export function tensOf(score: number): number {
  return Math.floor(score / 10);
}

export function withTens(score: Score, tens: number): number {
  return clampScore(tens * 10 + ((score ?? 0) % 10));
}

export function withOnes(score: Score, ones: number): number {
  return clampScore(tensOf(score ?? 0) * 10 + ones);
}

export function averageScore(items: readonly { score: Score }[]): number | null {
  let sum = 0;
  let count = 0;
  for (const { score } of items) {
    if (score === null) continue;
    sum += score;
    count++;
  }
  return count === 0 ? null : sum / count;
}

/** A score, or an average to one decimal. */
export function formatScore(score: number | null): string {
  return score === null ? "—" : String(Math.round(score * 10) / 10);
}

export function speakScore(score: Score): string {
  return score === null ? "unscored" : `score ${score}`;
}
