import type { Entry } from "./entry.model";

export function withCoversQueued(queue: readonly number[], entries: readonly Entry[]): number[] {
  const malIds = new Set(queue);
  for (const { malId, coverUrl } of entries) {
    if (malId !== null && coverUrl === null) malIds.add(malId);
  }
  return [...malIds];
}

/** A found cover is no edit, so `updatedAt` stays. */
export function withCovers(
  entries: readonly Entry[],
  coversByMalId: ReadonlyMap<number | null, string | null>,
): readonly Entry[] {
  return entries.map((entry) => {
    const coverUrl = entry.coverUrl === null && coversByMalId.get(entry.malId);
    return coverUrl ? { ...entry, coverUrl } : entry;
  });
}
