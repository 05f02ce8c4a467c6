import type { Entry, Status } from "@/model";

import { useHaptics } from "./use-haptics";
import { useActions } from "./use-log";

export function useStatusChange(): (entry: Entry, status: Status) => void {
  const { setStatus } = useActions();
  const pulse = useHaptics();
  return (entry, status) => {
    if (status === entry.status) return;
    pulse();
    void setStatus(entry.id, status);
  };
}
