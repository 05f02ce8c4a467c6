/** Returns undefined when `text` is not valid JSON. The parser's error would quote `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
