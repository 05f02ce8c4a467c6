import { useState } from "react";

import { countOf, type Snapshot } from "@/model";
import { readBackup, readBackupFile } from "@/transfer/backup-file";
import { FileError } from "@/transfer/file-text";
import { pickFile } from "@/utils";

import { NO_ROOM, useFileProblem } from "./use-file-problem";
import { useActions } from "./use-log";
import { showNotice } from "./use-notice";

interface Candidate {
  snapshot: Snapshot;
  cloudDigest?: string;
}

type RestoreStep =
  { kind: "fetching" } | ({ kind: "confirm" } & Candidate) | { kind: "problem"; message: string };

export interface Restore {
  step: RestoreStep | null;
  fromCloud: () => Promise<void>;
  fromFile: () => Promise<void>;
  confirm: (candidate: Candidate) => Promise<void>;
  cancel: () => void;
}

export function useRestore(): Restore {
  const { fetchBackup, restore } = useActions();
  const describeProblem = useFileProblem("file");
  const [step, setStep] = useState<RestoreStep | null>(null);

  function stepAfter(reading: Promise<Candidate | null>): Promise<RestoreStep | null> {
    return reading.then(
      (candidate) => candidate && { kind: "confirm", ...candidate },
      (error) => ({ kind: "problem", message: describeProblem(error) }),
    );
  }

  async function readCloud(): Promise<Candidate> {
    const copy = await fetchBackup().catch(() => {
      throw new FileError("The cloud backup can't be read just now. Try again later.");
    });
    if (!copy) throw new FileError("There is no backup in the cloud yet.");
    return { snapshot: readBackup(copy.text), cloudDigest: copy.digest };
  }

  return {
    step,
    async fromCloud() {
      const fetching = { kind: "fetching" } as const;
      setStep(fetching);
      const next = await stepAfter(readCloud());
      // Unless it was cancelled meanwhile.
      setStep((current) => (current === fetching ? next : current));
    },
    async fromFile() {
      const reading = pickFile().then((file) => file && { snapshot: readBackupFile(file.bytes) });
      setStep(await stepAfter(reading));
    },
    async confirm({ snapshot, cloudDigest }) {
      setStep(null);
      const isDone = await restore(snapshot, cloudDigest);
      if (isDone) showNotice(`Restored ${countOf(snapshot.entries.length, "title")}`);
      else setStep({ kind: "problem", message: NO_ROOM });
    },
    cancel: () => setStep(null),
  };
}
