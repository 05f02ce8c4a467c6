import * as fc from "fast-check";

import { cutToLimit, truncateInsertion } from "@/model";

test("cutToLimit returns a well-formed prefix within the limit", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), fc.nat(10), (text, limit) => {
      const prefix = cutToLimit(text, limit);
      expect(text.startsWith(prefix) && prefix.isWellFormed()).toBe(true);
      expect(Array.from(prefix).length).toBeLessThanOrEqual(limit);
    }),
  );
});

test.each(["👩‍👩‍👧", "🇯🇵", "👍🏽", "e\u0301"])("cutToLimit does not split %s", (grapheme) => {
  expect(cutToLimit(`a${grapheme}`, 2)).toBe("a");
});

test("an overlong paste is truncated instead of the text after it", () => {
  expect(truncateInsertion("abc", "a12345bc", 5)).toBe("a12bc");
});
