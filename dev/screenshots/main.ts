import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";
import { launchChromium } from "../browser/chromium";
import { openPreviewPhone, signIn } from "../browser/previewPhone";
import { servePreview } from "../browser/servePreview";
import { dropDatabase } from "../postgres";
import { SAMPLE_PASSWORD, sampleCompany } from "../sampleJob/people";
import { buildSampleServer } from "../sampleJob/server";
import type { Tour } from "./tour";

const SIZES: Record<string, { width: number; height: number }> = {
  phone: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
  upright: { width: 820, height: 1180 },
};
const SETTLE_MS = 500;

const { values: options, positionals: chosenTours } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: "string", default: "phone,tablet" },
    languages: { type: "string", default: "en,fr,uk" },
    "text-scale": { type: "string", default: "1" },
    out: { type: "string", default: "dist/screenshots" },
    // The address of a preview that is already running, which saves building one.
    preview: { type: "string" },
  },
});

/** Runs in the page. A browser has no setting that scales text alone, as a phone's does. */
function enlargeText(scale: number): void {
  if (document.body.dataset.textScale) return;
  document.body.dataset.textScale = String(scale);
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (rule instanceof CSSStyleRule && rule.style.fontSize)
      rule.style.fontSize = `calc(${rule.style.fontSize} * ${scale})`;
  }
}

async function walk(
  browser: Browser,
  previewUrl: string,
  name: string,
  size: string,
  language: string,
): Promise<void> {
  const tour: Tour = (await import(`./tours/${name}`))[name];
  const words = JSON.parse(
    await readFile(path.join(__dirname, `../../mobile/locales/${language}.json`), "utf8"),
  );
  const folder = path.join(options.out, `${size}-${language}`);
  await mkdir(folder, { recursive: true });

  // Tours change the job, so each has a copy of its own.
  const database = `tackline_screenshots_${process.pid}_${size}`;
  const server = await buildSampleServer(database, () => undefined);
  const addresses = { previewUrl, serverUrl: await server.listen({ host: "127.0.0.1", port: 0 }) };
  const page = await openPreviewPhone(browser, addresses, {
    viewport: SIZES[size],
    locale: `${language}-US`,
    timezoneId: "America/Chicago",
  });
  page.on("pageerror", console.error);

  async function shoot(picture: string): Promise<void> {
    await page.evaluate(enlargeText, Number(options["text-scale"]));
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: path.join(folder, `${picture}.png`),
      style: "details, [data-testid=toast] { display: none !important }",
    });
  }

  try {
    await signIn(page, `${tour.role}@${sampleCompany.domain}`, SAMPLE_PASSWORD, words);
    await tour.walk(page, words, shoot);
  } catch (error) {
    console.error(`The ${name} tour stopped at ${folder}/${name}-stopped.png`, error);
    await shoot(`${name}-stopped`);
    process.exitCode = 1;
  }
  await page.context().close();
  await server.close();
  await dropDatabase(database);
}

async function main(): Promise<void> {
  const preview = options.preview ? null : await servePreview();
  const previewUrl = options.preview ?? preview?.url ?? "";
  const browser = await launchChromium();
  const allTours = (await readdir(path.join(__dirname, "tours"))).map(
    (file) => path.parse(file).name,
  );

  for (const language of options.languages.split(",")) {
    for (const name of chosenTours.length > 0 ? chosenTours : allTours) {
      await Promise.all(
        options.sizes.split(",").map((size) => walk(browser, previewUrl, name, size, language)),
      );
    }
  }

  await browser.close();
  await preview?.close();
  console.log(`The pictures are in ${options.out}`);
}

void main();
