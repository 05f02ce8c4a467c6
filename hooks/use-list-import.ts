import { useState } from "react";

import { countOf } from "@/model";
import {
  changeChoices,
  initialChoices,
  readList,
  type ChoiceChange,
  type ImportChoices,
  type ImportPlan,
  type ListFile,
} from "@/transfer";
import { afterPaint, openLibrary, pickFile } from "@/utils";

import { NO_ROOM, useFileProblem } from "./use-file-problem";
import { useActions } from "./use-log";
import { showNotice } from "./use-notice";

export interface PickedList {
  name: string;
  file: ListFile;
  choices: ImportChoices;
}

export interface ListImport {
  picked: PickedList | null;
  problem: string | null;
  isReading: boolean;
  pick: () => Promise<void>;
  choose: (change: ChoiceChange) => void;
  run: (plan: ImportPlan) => Promise<void>;
}

export function useListImport(): ListImport {
  const { importEntries } = useActions();
  const describeProblem = useFileProblem("import");
  const [picked, setPicked] = useState<PickedList | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function pickAndRead(): Promise<void> {
    const chosen = await pickFile();
    if (!chosen) return;
    setPicked(null);
    setProblem(null);
    setIsReading(true);
    await afterPaint();
    const file = readList(chosen.bytes);
    setPicked({ name: chosen.name, file, choices: initialChoices(file) });
  }

  return {
    picked,
    problem,
    isReading,
    async pick() {
      await pickAndRead().catch((error) => {
        setPicked(null);
        setProblem(describeProblem(error));
      });
      setIsReading(false);
    },
    choose(change) {
      if (!picked) return;
      setPicked({ ...picked, choices: changeChoices(picked.file, picked.choices, change) });
    },
    async run({ drafts }) {
      if (!(await importEntries(drafts))) return setProblem(NO_ROOM);
      showNotice(`Imported ${countOf(drafts.length, "title")}`);
      openLibrary();
    },
  };
}
