/**
 * Text that a spreadsheet would run as a formula, or turn into a date or another number ("22/7",
 * "009"), is written behind an apostrophe. So is such text behind apostrophes of its own, which
 * makes taking one off again exact.
 */
const NEEDS_GUARD = /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r\n]|(?:0\d|\d+[-/:.,%eE])[-\d/:.,%]*$)/;

export function addGuard(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text;
}

export function removeGuard(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
