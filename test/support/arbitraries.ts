import * as fc from "fast-check";

import { buildEntry } from "@/dev/harness/sample-log";
import { SORT_DIRECTIONS, SORT_KEYS, STATUSES } from "@/model";

export const scoreArbitrary = fc.integer({ min: 0, max: 100 });

export const sortArbitrary = fc.record({
  key: fc.constantFrom(...SORT_KEYS),
  dir: fc.constantFrom(...SORT_DIRECTIONS),
});

// Few distinct values, so that ties are common.
export const entryFieldsArbitrary = fc.record({
  title: fc.constantFrom("86", "K", "k", "Season 2", "Season 10", "Déjà vu", "ゴブリン"),
  status: fc.constantFrom(...STATUSES),
  score: fc.constantFrom(null, 0, 50, 84, 100),
  finishedAt: fc.constantFrom(null, "2021", "2021-05", "2024-02-29"),
  seriesId: fc.constantFrom(null, "s0", "s1", "deleted"),
});

export const entriesArbitrary = fc
  .array(entryFieldsArbitrary, { maxLength: 30, size: "max" })
  .map((fieldSets) => fieldSets.map(buildEntry));
