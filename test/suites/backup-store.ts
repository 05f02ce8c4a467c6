import type { BackupStore } from "@/services/interfaces";

/** `createEmptyStore` returns an available store that holds no backup. */
export function describeBackupStore(
  name: string,
  createEmptyStore: () => BackupStore | Promise<BackupStore>,
) {
  describe(`BackupStore: ${name}`, () => {
    let backupStore: BackupStore;

    beforeEach(async () => {
      backupStore = await createEmptyStore();
    });

    test("is available", async () => {
      expect(await backupStore.available()).toBe(true);
    });

    test("reads null before the first write", async () => {
      expect(await backupStore.read()).toBeNull();
    });

    test("returns a snapshot unchanged", async () => {
      const snapshot = '{ "note": "葬送 🌸 e\u0301" }\r\n';
      await backupStore.write(snapshot);
      expect(await backupStore.read()).toBe(snapshot);
    });

    test("replaces a longer snapshot completely", async () => {
      await backupStore.write(JSON.stringify({ note: "x".repeat(3_000_000) }));
      await backupStore.write("{}");
      expect(await backupStore.read()).toBe("{}");
    });
  });
}
