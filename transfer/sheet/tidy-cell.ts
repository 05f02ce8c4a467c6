import { removeGuard } from "./formula-guard";

/** What people and programs write for "nothing", and the lines that Markdown draws around a table. */
const PLACEHOLDER =
  /^(#?n\/a|n\.a\.|na|nan|null|none|tb[ad]|unrated|not rated|なし|不明|\\n|:?[-–—ー－_]+:?|={3,}|```\w*|[?？.])$/i;
/** How some programs make a spreadsheet keep a cell as text. */
const TEXT_FORMULA = /^="([^"]*)"$/;
const INVISIBLE = /[\u200b\u2060\ufeff]/g;

export function tidyCell(cell: string): string {
  if (!cell) return cell;
  const text = cell.replace(INVISIBLE, "").trim();
  if (PLACEHOLDER.test(text)) return "";
  return removeGuard(TEXT_FORMULA.exec(text)?.[1] ?? text).replace(/\r\n?/g, "\n");
}
