import type { FallbackSearch, PrimarySearch } from "@/contract/search";
import type { CreatedShare, ShareRecord, ShareRequest } from "@/contract/share";

export interface CoverSource {
  /** Resolves to null when the show has no cover, and rejects when the source can't answer. */
  byMalId(id: number): Promise<string | null>;
}

/** The user's own cloud storage. It holds one snapshot, as JSON text. */
export interface BackupStore {
  available(): Promise<boolean>;
  /** Resolves to null only when there is no backup. One that can't be fetched rejects. */
  read(): Promise<string | null>;
  /** Replaces the backup whole, or rejects and leaves the old one. */
  write(snapshot: string): Promise<void>;
}

export type ShareLookup =
  { state: "live"; share: ShareRecord } | { state: "revoked" } | { state: "unknown" };

export interface ShareApi {
  create(request: ShareRequest): Promise<CreatedShare>;
  /** Resolves only once our server has confirmed that nothing is stored under the slug. */
  revoke(slug: string, revokeSecret: string): Promise<void>;
  get(slug: string): Promise<ShareLookup>;
}

export interface Release {
  version: string;
  updateUrl: string;
}

export interface VersionCheck {
  /** Resolves to null when the server names no release for this platform. */
  latest(): Promise<Release | null>;
}

/** Where an error was caught. A report carries this in place of the error's message. */
export type FaultCode =
  | "uncaught"
  | "render"
  | "storage-read"
  | "storage-write"
  | "storage-damage"
  | "backup"
  | "file"
  | "import";

export interface CrashReporter {
  report(code: FaultCode, error: unknown): void;
}

/** What an entry point hands to the root. A service that a build lacks is left out. */
export interface Services {
  primarySearch?: PrimarySearch;
  fallbackSearch?: FallbackSearch;
  coverSource?: CoverSource;
  backupStore?: BackupStore;
  shareApi?: ShareApi;
  versionCheck?: VersionCheck;
  crashReporter?: CrashReporter;
}
