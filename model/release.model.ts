import { compare, validate } from "compare-versions";

/** "Later" holds until a version newer than the dismissed one comes out. */
export function isWorthOffering(
  latest: string,
  installed: string,
  dismissed: string | null,
): boolean {
  const passed = dismissed !== null && validate(dismissed) ? [installed, dismissed] : [installed];
  return passed.every((version) => compare(latest, version, ">"));
}
