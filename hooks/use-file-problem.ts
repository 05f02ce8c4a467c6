import type { FaultCode } from "@/services/interfaces";
import { FileError } from "@/transfer/file-text";

import { useServices } from "./use-log";

export const NO_ROOM =
  "The device's storage is full or failing. Nothing was changed. Free some space and try again.";

/** Words for a file that couldn't be used. Only a fault of ours is reported. */
export function useFileProblem(code: FaultCode): (error: unknown) => string {
  const { crashReporter } = useServices();
  return (error) => {
    if (error instanceof FileError) return error.message;
    crashReporter?.report(code, error);
    return "This file couldn't be read. Save a copy of it on this device, and try that.";
  };
}
