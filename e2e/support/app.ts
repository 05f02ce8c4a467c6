import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import { seedLocalStorage } from "@/dev/harness/browser";
import { clickButtons, clickDialogButton, getButton, getTextbox } from "@/dev/harness/page-actions";
import { createMemoryKeyValues } from "@/dev/memory-key-values";
import type { Log } from "@/model";
import { openStoredLog } from "@/storage/stored-log";

export async function launchApp(page: Page, log: Log, path = "/") {
  await seedLocalStorage(page, log);
  await page.goto(path);
}

export async function readStoredLog(page: Page) {
  const items = await page.evaluate(() => Object.entries(localStorage));
  return (await openStoredLog(createMemoryKeyValues(new Map(items)))).log;
}

export async function expectStoredEntry(page: Page, expectedFields: Record<string, unknown>) {
  const readFirstEntry = async () => (await readStoredLog(page)).entries[0];
  await expect.poll(readFirstEntry).toMatchObject(expectedFields);
}

export const getScoreReadout = (page: Page) =>
  page.getByTestId("score-readout").filter({ visible: true });

/** The accessible names of the rows in the viewport, top to bottom. */
export function getVisibleRowNames(page: Page) {
  return getButton(page, /, (score \d+|unscored)$/).evaluateAll((rows) =>
    rows
      .map((row) => ({ name: row.ariaLabel!, top: row.getBoundingClientRect().top }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({ name }) => name),
  );
}

export async function expectRows(page: Page, expectedNames: string[]) {
  await expect.poll(() => getVisibleRowNames(page)).toEqual(expectedNames);
}

export async function addTitleByHand(page: Page, title: string) {
  await clickButtons(page, "Add by hand");
  await getTextbox(page, "Title").fill(title);
  await clickDialogButton(page, "Add");
}

export async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent("download");
  await clickButtons(page, buttonName);
  return readFile(await (await download).path());
}

/** Returns a function that lists the byte size of each localStorage write since this call. */
export async function recordStorageWrites(page: Page) {
  const sizesHandle = await page.evaluateHandle(() => {
    const sizes: number[] = [];
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      sizes.push(new Blob([value]).size);
      setItem.call(this, key, value);
    };
    return sizes;
  });
  return () => sizesHandle.jsonValue();
}

/** Drags the slider from `fromScore` to `toScore`, and leaves the mouse button pressed. */
export async function dragSlider(page: Page, fromScore: number, toScore: number) {
  const thumbWidth = 20;
  const slider = page.getByRole("slider", { name: "Score" });
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  const getX = (score: number) => x + thumbWidth / 2 + ((width - thumbWidth) * score) / 100;
  await page.mouse.move(getX(fromScore), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(getX(toScore), y + height / 2, { steps: 20 });
}
