import * as fc from "fast-check";

import { buildEntry } from "@/dev/harness/sample-log";
import { buildLadder, nextComparison, type Answer } from "@/model";

import { scoreArbitrary } from "../support/arbitraries";

const scoresArbitrary = fc.array(scoreArbitrary, { minLength: 5, maxLength: 400, size: "max" });

function runComparison(scores: number[], getVerdict: (rivalScore: number) => Answer["verdict"]) {
  const ladder = buildLadder(scores.map((score, index) => buildEntry({ score }, index)));
  const answers: Answer[] = [];
  let step = nextComparison(ladder, answers);
  while (step.kind === "ask") {
    answers.push({ rival: step.rival, verdict: getVerdict(step.rival.score) });
    step = nextComparison(ladder, answers);
  }
  return { answers, result: step };
}

const createVerdictOracle = (hiddenScore: number) => (rivalScore: number) => {
  if (hiddenScore === rivalScore) return "same";
  return hiddenScore > rivalScore ? "better" : "worse";
};

test("the proposed score agrees with every answer", () => {
  fc.assert(
    fc.property(scoresArbitrary, scoreArbitrary, (scores, hiddenScore) => {
      const { answers, result } = runComparison(scores, createVerdictOracle(hiddenScore));
      const impliedVerdicts = answers.map(({ rival }) =>
        createVerdictOracle(result.score)(rival.score),
      );
      expect(impliedVerdicts).toEqual(answers.map(({ verdict }) => verdict));
    }),
  );
});

test("a proposal takes at most seven answers", () => {
  const everyScore = Array.from({ length: 101 }, (_value, score) => score);
  for (const score of everyScore) {
    const { answers } = runComparison(everyScore, createVerdictOracle(score - 0.5));
    expect(answers.length).toBeLessThanOrEqual(7);
  }
});

test("with no integer between two scores, the proposal ties with one", () => {
  const { result } = runComparison([10, 50, 84, 85, 99], createVerdictOracle(84.5));
  expect(result).toEqual({ kind: "propose", score: 85 });
});

test("skipping every title proposes nothing", () => {
  expect(runComparison([10, 10, 50, 84, 99], () => "skip").result).toEqual({
    kind: "nothing-left",
  });
});
