import type { SheetFile } from "../types";

export interface SheetColumn {
  /** Empty without a header. */
  name: string;
  /** The first cells that aren't empty. */
  samples: string[];
}

const MAX_SAMPLES = 30;

export function sheetColumns({ lines, headerIndex }: SheetFile, hasHeader: boolean): SheetColumn[] {
  const names = hasHeader ? lines[headerIndex].cells : [];
  const columns = names.map((name): SheetColumn => ({ name, samples: [] }));
  for (const { cells } of lines.slice(hasHeader ? headerIndex + 1 : 0)) {
    cells.forEach((cell, index) => {
      const { samples } = (columns[index] ??= { name: "", samples: [] });
      if (cell && samples.length < MAX_SAMPLES) samples.push(cell);
    });
  }
  return columns;
}
