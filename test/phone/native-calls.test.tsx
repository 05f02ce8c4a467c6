import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { getDocumentAsync } from "expo-document-picker";
import * as Haptics from "expo-haptics";
import { act, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { AppState, BackHandler, Platform, Share } from "react-native";

import { buildLog } from "@/dev/harness/sample-log";
import { createMemoryShareApi } from "@/dev/memory-share-api";

import { createMemoryBackupStore } from "../support/store";
import { flushUpdates, pressButtons, renderApp } from "./support/render-app";

const isAndroid = Platform.OS === "android";
const hapticsMock = isAndroid ? Haptics.performAndroidHapticsAsync : Haptics.impactAsync;

test.each([/^Status/, "Sort"])("pressing %s fires one haptic pulse", async (buttonName) => {
  await renderApp(buildLog([{}]));
  await pressButtons(buttonName);
  expect(hapticsMock).toHaveBeenCalledTimes(1);
});

test("no haptic pulse fires while the setting is off", async () => {
  await renderApp(buildLog([{}], { hapticsEnabled: false }));
  await pressButtons(/^Status/, "Sort");
  expect(hapticsMock).not.toHaveBeenCalled();
});

test("a link reaches the platform's share sheet", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { getLog } = await renderApp(buildLog([{}]), "/", { shareApi: createMemoryShareApi() });
  await pressButtons("Share list", "Create link", "Share link");
  const [{ url }] = getLog().links;
  if (isAndroid) expect(shareSpy).toHaveBeenCalledWith({ message: url });
  else expect(shareAsync).toHaveBeenCalledWith(url);
});

test("the date picker stores the local date", async () => {
  const { getLog } = await renderApp(buildLog([{ status: "watched" }]), "/entry/e0");
  await pressButtons("Finished date: Set date");
  const { onValueChange } = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0]
    : screen.UNSAFE_getByType("DateTimePicker").props;
  await act(async () => onValueChange({}, new Date(2024, 1, 29, 23, 30)));
  if (!isAndroid) await pressButtons("Done");
  expect(getLog().entries[0].finishedAt).toBe("2024-02-29");
});

test("a shared backup file restores through the document picker", async () => {
  const log = buildLog([{ note: "葬送" }]);
  await renderApp(log, "/settings");
  await pressButtons("Save backup file");
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  screen.unmount();

  const { getLog } = await renderApp(buildLog([]), "/settings");
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: "backup.json" }] });
  await pressButtons("Restore from file", "Restore");
  expect(getLog().entries).toEqual(log.entries);
});

test("hardware Back closes a dialog and keeps the screen", async () => {
  const listenerSpy = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(buildLog([{}]), "/entry/e0");
  await pressButtons("More", "Delete");
  const [, handleBackPress] = listenerSpy.mock.lastCall!;
  expect(await act(async () => handleBackPress())).toBe(true);
  expect(screen.queryByText("Delete this title?")).not.toBeOnTheScreen();
});

test("leaving the foreground writes a pending backup", async () => {
  const backupStore = createMemoryBackupStore();
  await renderApp(buildLog([{}]), "/", { backupStore });
  await pressButtons(/^Status/);
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    listener("background");
  await flushUpdates();
  expect(backupStore.write).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  "a launch with isConnected %p makes %i version checks",
  async (isConnected, expectedCallCount) => {
    const versionCheck = { latest: jest.fn(async () => null) };
    await renderApp(buildLog([{}]), "/", { versionCheck });
    await act(async () => {
      for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls)
        listener({ isConnected });
    });
    expect(versionCheck.latest).toHaveBeenCalledTimes(expectedCallCount);
  },
);
