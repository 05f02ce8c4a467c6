import { useState } from "react";

import { goBack } from "@/utils";

/**
 * For a screen about one record. Call `leave` as the record is deleted: the screen goes back, and
 * keeps showing the record while it slides away.
 */
export function useLastKnown<Item>(live: Item | undefined): [Item | undefined, leave: () => void] {
  const [parting, setParting] = useState<Item>();
  function leave(): void {
    setParting(live);
    goBack();
  }
  return [live ?? parting, leave];
}
