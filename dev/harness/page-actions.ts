import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;
type AccessibleName = string | RegExp;

export function getButton(scope: Scope, name: AccessibleName): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getTextbox(scope: Scope, name: string): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

export function getSwitch(scope: Scope, name: string): Locator {
  return scope.getByRole("switch", { name, exact: true });
}

/** Covered screens stay in the DOM, so this matches visible elements only. */
export function getVisibleText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** Clicks each named button in order. */
export async function clickButtons(scope: Scope, ...names: AccessibleName[]): Promise<void> {
  for (const name of names) await getButton(scope, name).click();
}

export function clickDialogButton(page: Page, name: AccessibleName): Promise<void> {
  return getButton(page.getByRole("dialog"), name).click();
}

/** Clicks the button that opens the file picker, and picks a file holding `content`. */
export async function uploadFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
  fileName = "my-list.csv",
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButtons(page, buttonName);
  const file = { name: fileName, mimeType: "text/plain", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

/** Clicks "Create link" in the open share sheet, and returns the link's URL. */
export async function createShareLink(page: Page): Promise<string> {
  await clickButtons(page, "Create link");
  return getVisibleText(page, /^http.*\/s\//).innerText();
}

/** Opens the share sheet of the entry with `entryId`. */
export async function openShareCardSheet(page: Page, entryId: string): Promise<void> {
  await page.goto(`/entry/${entryId}`);
  await clickButtons(page, "More", "Share card");
}

/** Revokes the only link on the "Manage shared links" screen. */
export async function revokeOnlyLink(page: Page): Promise<void> {
  await clickButtons(page, "Revoke");
  await clickDialogButton(page, "Revoke");
}

/** Resolves after the frame in which the app re-renders with `colorScheme`. */
export async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Waits for the icon font first, since only the web build loads it over the network. */
export async function disconnectNetwork(page: Page): Promise<void> {
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === "loaded"));
  await page.context().setOffline(true);
}
