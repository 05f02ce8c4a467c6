import * as fc from "fast-check";

import { averageScore, stepScore, tensOf, withOnes, withTens } from "@/model";

import { scoreArbitrary } from "../support/arbitraries";

test.each([
  [null, -10, 50],
  [null, 1, 50],
  [0, 1, 1],
  [4, -10, 0],
  [95, 10, 100],
])("stepScore(%p, %p) is %p", (score, step, expected) => {
  expect(stepScore(score, step)).toBe(expected);
});

test.each([
  [null, 8, 80],
  [37, 8, 87],
  [37, 10, 100],
  [100, 8, 80],
])("withTens(%p, %p) is %p", (score, tens, expected) => {
  expect(withTens(score, tens)).toBe(expected);
});

test("choosing tens and then ones reaches any score from any score", () => {
  fc.assert(
    fc.property(fc.option(scoreArbitrary), scoreArbitrary, (initial, expected) => {
      expect(withOnes(withTens(initial, tensOf(expected)), expected % 10)).toBe(expected);
    }),
  );
});

test("the average counts 0 and ignores null", () => {
  expect(averageScore([{ score: 0 }, { score: null }, { score: 90 }])).toBe(45);
});
