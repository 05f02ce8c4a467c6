import { excerpt } from "./cells/cell-text";
import { FOREIGN_STATUS_START, readStatus, type StatusReading } from "./cells/status-cell";
import type { ForeignStatus, ImportChoices, StatusChoice } from "./types";

/** Gives each row the status chosen for it, and counts the rows that each choice affects. */
export class StatusTally {
  withoutStatus = 0;
  private readonly foreign = new Map<string, ForeignStatus>();
  /** A list spells its statuses in a handful of ways, so each is read once. */
  private readonly readings = new Map<string, StatusReading>();

  constructor(private readonly choices: ImportChoices) {}

  take(cell: string): { status: StatusChoice; isForeign: boolean } {
    if (!cell) {
      this.withoutStatus++;
      return { status: this.choices.defaultStatus, isForeign: false };
    }
    const reading = this.readings.get(cell) ?? readStatus(cell);
    this.readings.set(cell, reading);
    if (reading.status !== null) return { status: reading.status, isForeign: false };

    const { key } = reading;
    const foreign = this.foreign.get(key) ?? { key, word: excerpt(cell), count: 0 };
    foreign.count++;
    this.foreign.set(key, foreign);
    return { status: this.choices.foreignStatuses[key] ?? FOREIGN_STATUS_START, isForeign: true };
  }

  foreignStatuses(): ForeignStatus[] {
    return [...this.foreign.values()];
  }
}
