import { isWorthOffering } from "@/model";

test.each([
  ["1.10.0", "1.9.0", null, true],
  ["1.9.0", "1.10.0", null, false],
  ["1.9.0", "1.9.0", null, false],
  ["1.10.0", "1.9.0", "1.10.0", false],
  ["1.11.0", "1.9.0", "1.10.0", true],
])(
  "latest %s, installed %s, dismissed %p: offered is %p",
  (latest, installed, dismissed, expected) => {
    expect(isWorthOffering(latest, installed, dismissed)).toBe(expected);
  },
);
