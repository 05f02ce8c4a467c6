import { localDay, naturalSort, sortEntries } from "@/model";
import { writeCsv } from "@/transfer";
import { writeBackup } from "@/transfer/backup-file";
import { saveFile } from "@/utils";

import { useLogStore } from "./use-log";
import { showNotice } from "./use-notice";

type FileExports = Record<"saveBackup" | "saveCsv" | "saveSetAside", () => Promise<void>>;

export function useFileExport(): FileExports {
  const { state, actions, services } = useLogStore();

  function save(kind: string, extension: string, mimeType: string, text: string): Promise<void> {
    const name = `hyakulog-${kind}-${localDay(new Date())}.${extension}`;
    return saveFile(name, mimeType, text).catch((error) => {
      services.crashReporter?.report("file", error);
      showNotice("The file couldn't be written");
    });
  }

  return {
    saveBackup: () =>
      save("backup", "json", "application/json", writeBackup(state.getState().log, new Date())),
    saveCsv() {
      // An import keeps the file's order as "Date added", so this order survives the round trip.
      const entries = sortEntries(state.getState().log.entries, naturalSort("added"));
      return save("list", "csv", "text/csv", writeCsv(entries));
    },
    saveSetAside: async () => save("unreadable", "txt", "text/plain", await actions.readSetAside()),
  };
}
