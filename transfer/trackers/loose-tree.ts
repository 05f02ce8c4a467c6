// Converters leave out or reshape any part of a file, and one odd value mustn't stop the rest.

export function child(node: unknown, ...path: string[]): unknown {
  let found = node;
  for (const key of path) {
    if (typeof found !== "object" || found === null) return undefined;
    found = (found as Record<string, unknown>)[key];
  }
  return found;
}

export function children(node: unknown, key: string): unknown[] {
  const found = child(node, key) ?? [];
  return Array.isArray(found) ? found : [found];
}

export function childText(node: unknown, key: string): string {
  const found = child(node, key);
  if (typeof found === "number") return String(found);
  return typeof found === "string" ? found.trim() : "";
}

/** Trackers write 0 for no score, no id and an unknown number of episodes. */
export function childUnlessZero(node: unknown, key: string): string {
  const text = childText(node, key);
  return Number(text) === 0 ? "" : text;
}
