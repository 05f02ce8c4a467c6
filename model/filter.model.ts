import type { Entry } from "./entry.model";
import { foldForMatching } from "./text.model";

const foldedEntries = new WeakMap<Entry, string>();

function foldedTextOf(entry: Entry): string {
  let folded = foldedEntries.get(entry);
  if (folded === undefined) {
    folded = [entry.title, entry.altTitle ?? "", entry.note].map(foldForMatching).join("\n");
    foldedEntries.set(entry, folded);
  }
  return folded;
}

export function filterWords(text: string): string[] {
  return foldForMatching(text).split(/\s+/).filter(Boolean);
}

/** Each word must be somewhere in the title, the alternative title or the note. */
export function entryHasWords(entry: Entry, words: readonly string[]): boolean {
  for (const word of words) if (!foldedTextOf(entry).includes(word)) return false;
  return true;
}

export function wordsMissingFrom(text: string, words: readonly string[]): readonly string[] {
  if (words.length === 0) return words;
  const folded = foldForMatching(text);
  return words.filter((word) => !folded.includes(word));
}
