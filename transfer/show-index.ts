import type { Entry } from "@/model";

/** What tells one show from another. */
interface ShowKey extends Pick<Entry, "malId" | "year"> {
  name: string;
}

export function showKey({ title, malId, year }: Pick<Entry, "title" | "malId" | "year">): ShowKey {
  // Punctuation counts: "New Game!" and "New Game!!" are different shows.
  return { name: title.normalize("NFC").toLowerCase().replace(/\s+/g, ""), malId, year };
}

/**
 * Finds the same show in constant time: the same MAL id or, where either has none, the same title
 * but for case and spacing, unless their years differ.
 */
export class ShowIndex<Item> {
  private readonly byMalId = new Map<number, Item>();
  private readonly namesWithId = new Map<string, Map<number | null, Item>>();
  private readonly namesWithoutId = new Map<string, Map<number | null, Item>>();

  add({ name, malId, year }: ShowKey, item: Item): void {
    if (malId) this.byMalId.set(malId, item);
    const names = malId ? this.namesWithId : this.namesWithoutId;
    names.set(name, (names.get(name) ?? new Map<number | null, Item>()).set(year, item));
  }

  find({ name, malId, year }: ShowKey): Item | undefined {
    const withId = malId ? this.byMalId.get(malId) : inYear(this.namesWithId.get(name), year);
    return withId ?? inYear(this.namesWithoutId.get(name), year);
  }
}

function inYear<Item>(
  byYear: Map<number | null, Item> | undefined,
  year: number | null,
): Item | undefined {
  return year === null ? byYear?.values().next().value : (byYear?.get(year) ?? byYear?.get(null));
}
