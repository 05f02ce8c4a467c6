import { useEffect, useState } from "react";

import { watchConnection } from "@/utils";

/** Undefined until the device has said. */
export function useIsOffline(): boolean | undefined {
  const [isOffline, setIsOffline] = useState<boolean>();
  useEffect(() => watchConnection(setIsOffline), []);
  return isOffline;
}
