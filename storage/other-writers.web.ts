import { KEY_PREFIX } from "./key-values";

/** Calls back when another tab has, or may have, changed the log. */
export function watchOtherWriters(onWrite: () => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener(
    "storage",
    ({ key }) => (key === null || key.startsWith(KEY_PREFIX)) && onWrite(),
    options,
  );
  // A page hears no storage events while it lies in the back/forward cache.
  window.addEventListener("pageshow", ({ persisted }) => persisted && onWrite(), options);
  return () => watching.abort();
}
