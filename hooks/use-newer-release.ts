import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { isWorthOffering } from "@/model";
import type { Release } from "@/services/interfaces";
import { installedVersion } from "@/utils";

import { useIsOffline } from "./use-is-offline";
import { useServices, useSetting } from "./use-log";

/** Asks once, at launch. A launch that is offline doesn't ask, so no dialog interrupts later. */
export function useNewerRelease(): Release | null {
  const { versionCheck } = useServices();
  const dismissed = useSetting("dismissedVersion");
  const isOffline = useIsOffline();
  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline === undefined && isOffline !== undefined) setWasOffline(isOffline);

  const { data: release } = useQuery({
    queryKey: ["release"],
    queryFn: async () => (await versionCheck?.latest()) ?? null,
    enabled: wasOffline === false,
    staleTime: Infinity,
  });
  const installed = installedVersion();
  return release && installed && isWorthOffering(release.version, installed, dismissed)
    ? release
    : null;
}
