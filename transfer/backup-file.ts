import { z } from "zod";

import {
  formatCount,
  MAX_ENTRIES,
  SCHEMA_VERSION,
  sharedLinkSchema,
  snapshotOf,
  snapshotSchema,
  type Log,
  type SharedLink,
  type Snapshot,
} from "@/model";

import { decodeText, FileError, refuseOversized } from "./file-text";
import { parseJson } from "./parse-json";

const WHAT_TO_PICK =
  "Pick a file made by “Save backup file”. For another tracker's list or a spreadsheet, use “Import a list”.";

const envelopeSchema = z.looseObject({ app: snapshotSchema.shape.app });

export function writeBackup(log: Log, now: Date): string {
  return JSON.stringify(snapshotOf(log, now));
}

export function readBackupFile(bytes: Uint8Array): Snapshot {
  refuseOversized(bytes.length);
  // A cut can fall inside a character, which would otherwise read as the wrong encoding.
  const isOurs = startsLikeBackup(String.fromCharCode(...bytes.subarray(0, 100)));
  return readBackup(decodeText(bytes, isOurs ? CUT_OFF : WHAT_TO_PICK));
}

const CUT_OFF = "This backup is cut off or damaged. Try another copy of it.";

function startsLikeBackup(text: string): boolean {
  return /"app"\s*:\s*"hyakulog"/.test(text);
}

/** Checks all of it, and throws a `FileError` that names the first fault. */
export function readBackup(text: string): Snapshot {
  if (text.trim() === "") throw new FileError(`This file is empty. ${WHAT_TO_PICK}`);
  const json = parseJson(text);
  if (json === undefined && startsLikeBackup(text)) throw new FileError(CUT_OFF);

  const { data: envelope } = envelopeSchema.safeParse(json);
  if (!envelope) throw new FileError(`This isn't a Hyakulog backup. ${WHAT_TO_PICK}`);
  if (Number(envelope.schemaVersion) > SCHEMA_VERSION) {
    throw new FileError("This backup is from a newer version of Hyakulog. Update the app first.");
  }
  for (const part of ["entries", "series", "links"]) {
    const records = envelope[part];
    if (Array.isArray(records) && records.length > MAX_ENTRIES) {
      throw new FileError(
        `This backup has ${formatCount(records.length)} ${part}, and a log holds ${formatCount(MAX_ENTRIES)} at most.`,
      );
    }
  }

  const { data: snapshot, error } = snapshotSchema.safeParse(json);
  if (error) throw new FileError(`This backup is damaged: ${describeFault(error.issues[0])}.`);
  return snapshot;
}

function describeFault({ path, code, message }: z.core.$ZodIssue): string {
  const [part, index, field] = path.map((step) =>
    typeof step === "number" ? step + 1 : String(step),
  );
  if (typeof index === "number") {
    return `number ${index} of its ${part} has no valid ${field ?? "content"}`;
  }
  return code === "custom" ? `its ${part} ${message}` : `it has no valid ${path.join(" ")}`;
}

/** The links that can still be read in a backup that is about to be overwritten, whole or not. */
export function salvageLinks(text: string): SharedLink[] {
  const { data } = z.object({ links: z.array(z.unknown()) }).safeParse(parseJson(text));
  return (data?.links ?? []).flatMap((link) => sharedLinkSchema.safeParse(link).data ?? []);
}
