import { MAX_SCORE } from "@/contract/fields";

import { rungOf, type Rung, type ScoreLadder } from "./neighbour.model";

export const FEWEST_TO_COMPARE = 5;

/** How far past the best or worst title a proposal goes. Halfway to 0 or 100 would overstate it. */
const STEP_PAST_THE_END = 3;

export interface Answer {
  rival: Rung;
  /** How the title being scored stands to its rival. */
  verdict: "better" | "worse" | "same" | "skip";
}

type ComparisonStep =
  | { kind: "ask"; rival: Rung; mostLeft: number }
  | { kind: "propose"; score: number }
  | { kind: "nothing-left" };

/** Each rival has the middle one of the scores still in play, so 101 scores take seven answers. */
export function nextComparison(ladder: ScoreLadder, answers: readonly Answer[]): ComparisonStep {
  let beaten: number | null = null;
  let lostTo: number | null = null;
  const skipped = new Set<string>();
  for (const { rival, verdict } of answers) {
    if (verdict === "same") return { kind: "propose", score: rival.score };
    if (verdict === "better") beaten = rival.score;
    if (verdict === "worse") lostTo = rival.score;
    if (verdict === "skip") skipped.add(rival.entry.id);
  }

  const rivals = ladder.flatMap((titles, score) => {
    if (score <= (beaten ?? -1) || score >= (lostTo ?? Infinity)) return [];
    const unasked = titles.filter(({ id }) => !skipped.has(id));
    return rungOf(score, unasked) ?? [];
  });
  if (rivals.length === 0) return proposalBetween(beaten, lostTo);
  return {
    kind: "ask",
    rival: rivals[Math.floor(rivals.length / 2)],
    mostLeft: Math.floor(Math.log2(rivals.length)) + 1,
  };
}

function proposalBetween(beaten: number | null, lostTo: number | null): ComparisonStep {
  const propose = (score: number): ComparisonStep => ({ kind: "propose", score });
  // Between 84 and 85 no whole number fits, and rounding ties with one of them.
  if (beaten !== null && lostTo !== null) return propose(Math.round((beaten + lostTo) / 2));
  if (beaten !== null) return propose(Math.min(beaten + STEP_PAST_THE_END, MAX_SCORE));
  if (lostTo !== null) return propose(Math.max(lostTo - STEP_PAST_THE_END, 0));
  return { kind: "nothing-left" };
}
