import type { Browser, BrowserContextOptions, Locator, Page } from "playwright-core";
import en from "../../mobile/locales/en.json";

export const PASSCODE = "271140";

export interface Addresses {
  previewUrl: string;
  serverUrl: string;
}

/** A browser profile of its own, with the preview open. */
export async function openPreviewPhone(
  browser: Browser,
  { previewUrl, serverUrl }: Addresses,
  options?: BrowserContextOptions,
): Promise<Page> {
  const profile = await browser.newContext({
    viewport: { width: 390, height: 780 },
    locale: "en-US",
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: [{ name: "serverUrl", value: serverUrl }] }],
    },
    ...options,
  });
  const page = await profile.newPage();
  await page.goto(previewUrl);
  return page;
}

/** Screens further down the stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page
    .getByLabel(text, { exact: true })
    .or(page.getByText(text, { exact: true }))
    .filter({ visible: true })
    .last();
}

export async function tap(page: Page, ...texts: (string | RegExp)[]): Promise<void> {
  for (const text of texts) await shown(page, text).click();
}

export async function fill(page: Page, entries: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(entries)) await shown(page, label).fill(text);
}

export async function setSwitch(page: Page, label: string, isOn: boolean): Promise<void> {
  await tap(page, "Dev");
  await page.getByRole("checkbox", { name: label, exact: true }).setChecked(isOn);
  await tap(page, "Dev");
}

export async function pickFile(page: Page, button: string, file: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, button)]);
  await chooser.setFiles(file);
}

export async function signIn(
  page: Page,
  email: string,
  password: string,
  words: typeof en = en,
): Promise<void> {
  await tap(page, words.signIn.usePassword);
  await fill(page, { [words.signIn.email]: email, [words.signIn.password]: password });
  await tap(page, words.signIn.signIn);
  await tap(page, ...PASSCODE);
  await shown(page, words.lock.repeat).waitFor();
  await tap(page, ...PASSCODE, words.lock.notNow);
  await shown(page, words.projects.title).waitFor();
}
