export const FAULT_KINDS = [
  "reject-once",
  "reject-after-write",
  "reject-all",
  "terminate",
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** The number of writes that succeed before the fault. */
  writeIndex: number;
}

/** Simulates I/O failures of one app process. After "terminate", no write lands or settles. */
export function createFaultInjector() {
  let fault: Fault | null = null;
  let writeCount = 0;
  let isTerminated = false;

  async function runWrite(write: () => Promise<void>) {
    const writeIndex = writeCount++;
    isTerminated ||= fault?.kind === "terminate" && writeIndex >= fault.writeIndex;
    if (isTerminated) return new Promise<void>(() => {});
    if (!fault || writeIndex < fault.writeIndex) return write();
    if (writeIndex > fault.writeIndex && fault.kind !== "reject-all") return write();
    if (fault.kind === "reject-after-write") await write();
    throw new Error(`Injected ${fault.kind} at writeIndex ${writeIndex}`);
  }

  return {
    wrapWrite:
      (write) =>
      (...parameters) =>
        runWrite(() => write(...parameters)),
    setFault(nextFault: Fault | null) {
      fault = nextFault;
      writeCount = 0;
    },
    terminateProcess: () => void (isTerminated = true),
    isTerminated: () => isTerminated,
    getWriteCount: () => writeCount,
  };
}
