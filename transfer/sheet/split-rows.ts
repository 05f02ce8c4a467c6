import Papa from "papaparse";

/** Calls `visit` with each row's cells, blank rows included. */
export function splitRows(text: string, delimiter: string, visit: (cells: string[]) => void): void {
  Papa.parse<string[]>(toStrictCsv(text, delimiter), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text first, however soon `visit` refuses it.
    fastMode: false,
    step: ({ data }) => visit(data),
  });
}

/**
 * Mends what people type and a CSV parser can't take: mixed line ends, spaces around a quoted
 * cell, and a cell that only starts with a quotation mark (`"Oshi no Ko" 2`), which would swallow
 * the rows after it.
 */
function toStrictCsv(text: string, delimiter: string): string {
  const edge = String.raw`${delimiter}\r\n`;
  const wellQuoted = String.raw`("[^"]*(?:""[^"]*)*") *(?=[${edge}]|$)`;
  const halfQuoted = `("[^${edge}]*)`;
  return text.replace(
    new RegExp(String.raw`(?<=^|[${edge}]) *(?:${wellQuoted}|${halfQuoted})|\r\n?`, "g"),
    (_match, whole: string | undefined, half: string | undefined) =>
      whole ?? (half ? `"${half.replace(/"/g, '""')}"` : "\n"),
  );
}
