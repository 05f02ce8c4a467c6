import { useEffect, useState } from "react";

import type { Entry } from "@/model";

const HOLD_MS = 2000;

/**
 * The entries to arrange the rows by. For a moment after `hold`, they stay as they were, so that a
 * second tap lands on the same title. A new query, an addition or a deletion ends that at once.
 */
export function useHeldEntries(
  entries: readonly Entry[],
  queryKey: string,
): { layoutEntries: readonly Entry[]; hold: () => void } {
  const [taps, setTaps] = useState(0);
  const [shown, setShown] = useState({ entries, queryKey });
  const isSameQuery = shown.queryKey === queryKey;
  const isHeld = taps > 0 && isSameQuery && shown.entries.length === entries.length;
  if (!isHeld && (shown.entries !== entries || !isSameQuery)) setShown({ entries, queryKey });

  useEffect(() => {
    if (taps === 0) return;
    const timer = setTimeout(() => setTaps(0), HOLD_MS);
    return () => clearTimeout(timer);
  }, [taps]);

  function hold(): void {
    setTaps((count) => count + 1);
  }

  return { layoutEntries: isHeld ? shown.entries : entries, hold };
}
