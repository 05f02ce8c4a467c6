import type { BackupSummary, Log, Records, ReplacedLog } from "@/model";
import type { Services } from "@/services/interfaces";
import type { KeyValues } from "@/storage/key-values";

/** What the store needs from the phone. */
export interface Device {
  keyValues: KeyValues;
  newId(): string;
  /** 256 random bits, as hex. */
  newSecret(): string;
  sha256(text: string): Promise<string>;
  afterPaint(): Promise<void>;
}

export interface StoreSetup {
  device: Device;
  services: Services;
}

export interface UndoSlot {
  before: Records;
  notice: "Saved" | "Deleted";
  /** Edits that share a run, as keystrokes do, are undone together. */
  run: symbol | undefined;
  /** Null until the edit is written. */
  expiresAt: number | null;
}

export type CloudState =
  | { status: "ready" | "unavailable" | "failed" }
  /** It holds a backup that this log neither wrote nor came from. `found` is null if unreadable. */
  | { status: "foreign"; digest: string; found: BackupSummary | null };

export interface LogState {
  phase: "opening" | "ready" | "unreadable" | "newer" | "elsewhere";
  log: Log;
  /** Counts the changes that a backup needs. */
  revision: number;
  replaced: ReplacedLog | null;
  saveFailed: boolean;
  undo: UndoSlot | null;
  cloud: CloudState;
  /** From 0 to 1 while the whole log is being replaced. */
  progress: number | null;
}
