import { fitsCodePoints } from "@/contract/text";

const KATAKANA_TO_HIRAGANA = 0x60;
const PLAIN_ASCII = /^[ -_a-~]*$/;

/** Letters whose stroke or ligature Unicode doesn't count as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ς: "σ",
};

/** Drops case, Latin accents, character width, the kind of kana and the kind of apostrophe. */
export function foldForMatching(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return (
    text
      .replace(/[‘’‛ʼ`´′]/g, "'")
      .normalize("NFKD")
      .replace(/[\u0300-\u036f]/g, "")
      // Recomposed, so that こ doesn't match the first half of ご.
      .normalize("NFC")
      .toLowerCase()
      .replace(/[øłđıæœßς]/g, (letter) => PLAIN_LETTERS[letter])
      .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
  );
}

/** Marks, joiners, skin tones and flag tags: each belongs to the code point before it. */
const CONTINUATION = /[\p{M}\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\uff9e\uff9f]/u;
const FLAG_HALF = /[\u{1f1e6}-\u{1f1ff}]/u;

/** Keeps at most `limit` code points, and no part of a character that doesn't fit whole. */
export function cutToLimit(text: string, limit: number): string {
  if (fitsCodePoints(text, limit)) return text;
  // Hermes has no Intl.Segmenter.
  const points = Array.from(text.slice(0, (limit + 1) * 2));
  let end = limit;
  while (end > 0 && (CONTINUATION.test(points[end]) || points[end - 1] === "\u200d")) end--;
  let flagsStart = end;
  while (flagsStart > 0 && FLAG_HALF.test(points[flagsStart - 1])) flagsStart--;
  if (FLAG_HALF.test(points[end])) end -= (end - flagsStart) % 2;
  return points.slice(0, end).join("");
}

const wholeNumber = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** "1 title", "1,694 titles". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}
