import { mergeLinks } from "@/model";
import { readBackup, salvageLinks, writeBackup } from "@/transfer/backup-file";

import type { StoreParts } from "./keeper";
import { oneAtATime } from "./one-at-a-time";
import type { CloudState, LogState } from "./state";

const DEBOUNCE_MS = 10_000;
const LONGEST_RETRY_MS = 5 * 60_000;

interface CloudCopy {
  text: string;
  digest: string;
}

export interface CloudBackup {
  /** Looks at the cloud, and writes the backup if one is due and may be written. */
  syncBackup(): Promise<void>;
  /** Looks, and writes nothing. */
  checkBackup(): Promise<void>;
  /** Resolves to null when the cloud holds none. */
  fetchBackup(): Promise<CloudCopy | null>;
  /** The user's choice to let this log take the place of the backup with that digest. */
  overwriteBackup(digest: string): Promise<void>;
}

/** After a restore, the backup stays as it is while the earlier log can be brought back. */
export function isBackupHeld({ replaced }: LogState): boolean {
  return replaced?.by === "restore";
}

function isWriteDue(current: LogState): boolean {
  const { settings, ledger } = current.log;
  return (
    current.phase === "ready" &&
    settings.backupEnabled &&
    ledger.backupDue &&
    !isBackupHeld(current)
  );
}

function describeForeign({ text, digest }: CloudCopy): CloudState {
  try {
    const { entries, savedAt } = readBackup(text);
    return { status: "foreign", digest, found: { titles: entries.length, savedAt } };
  } catch {
    return { status: "foreign", digest, found: null };
  }
}

export function createCloudBackup({ state, keeper, device, services }: StoreParts): CloudBackup {
  const { backupStore, crashReporter } = services;
  const { getState, setState } = state;
  const inTurn = oneAtATime();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = DEBOUNCE_MS;

  function syncAfter(delayMs: number): void {
    clearTimeout(timer);
    if (backupStore) timer = setTimeout(syncBackup, delayMs);
  }

  state.subscribe((now, before) => now.revision !== before.revision && syncAfter(DEBOUNCE_MS));

  async function fetchBackup(): Promise<CloudCopy | null> {
    const text = (await backupStore?.read()) ?? null;
    return text === null ? null : { text, digest: await device.sha256(text) };
  }

  async function writeOver(old: CloudCopy | null, isAllowed: () => boolean): Promise<void> {
    const { log, revision } = getState();
    const now = new Date();
    const text = writeBackup(log, now);
    const digest = await device.sha256(text);
    // Noted first, so that a write which lands as the app is closed is still known as our own.
    await keeper.note(({ ledger }) => ({
      ledger: { ...ledger, knownBackups: old ? [old.digest, digest] : [digest] },
    }));
    if (!isAllowed()) return;

    await backupStore?.write(text);
    await keeper.note(({ settings, ledger }) => ({
      settings: { ...settings, lastBackupAt: now.toISOString() },
      ledger: { ...ledger, backupDue: getState().revision !== revision },
    }));
  }

  /** Reads before every write, since another phone may have written meanwhile. */
  async function visit(mayWrite: boolean, chosenDigest?: string): Promise<CloudState> {
    if (!(await backupStore?.available())) return { status: "unavailable" };
    if (!getState().log.settings.backupEnabled) return { status: "ready" };

    const old = await fetchBackup();
    if (old && old.digest === chosenDigest) {
      await keeper.change(({ links }) => ({ links: mergeLinks(links, salvageLinks(old.text)) }));
      await writeOver(old, () => getState().phase === "ready");
    } else if (old && !getState().log.ledger.knownBackups.includes(old.digest)) {
      const { cloud } = getState();
      return cloud.status === "foreign" && cloud.digest === old.digest
        ? cloud
        : describeForeign(old);
    } else if (isWriteDue(getState())) {
      if (mayWrite) await writeOver(old, () => isWriteDue(getState()));
      else if (getState().cloud.status === "failed") return { status: "failed" };
    }
    return { status: "ready" };
  }

  function visitInTurn(mayWrite: boolean, chosenDigest?: string): Promise<void> {
    return inTurn(async () => {
      const cloud = await visit(mayWrite, chosenDigest).catch((error): CloudState => {
        if (getState().cloud.status !== "failed") crashReporter?.report("backup", error);
        return { status: "failed" };
      });
      setState({ cloud });
      if (!mayWrite) return;
      const willRetry = cloud.status === "failed" || cloud.status === "unavailable";
      if (willRetry) syncAfter(retryMs);
      retryMs = willRetry ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : DEBOUNCE_MS;
    });
  }

  async function syncBackup(): Promise<void> {
    if (isWriteDue(getState())) await visitInTurn(true);
  }

  return {
    syncBackup,
    checkBackup: () => visitInTurn(false),
    fetchBackup,
    overwriteBackup: (digest) => visitInTurn(true, digest),
  };
}
