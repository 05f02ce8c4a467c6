/** Null unless the cover is on one of `origins`, so that nobody can track a link's visitors. */
export function allowedCover(coverUrl: string | null, origins: string[]): string | null {
  // The parsed address is both checked and shown, so a browser can't read it another way. Its
  // start is compared, not its origin, which a blob: address or one with a password shares.
  const href = coverUrl && URL.parse(coverUrl)?.href;
  return href && origins.some((origin) => href.startsWith(`${origin}/`)) ? href : null;
}
