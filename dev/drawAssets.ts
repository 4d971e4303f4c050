import { readFileSync } from "node:fs";
import path from "node:path";
import type { Page } from "playwright-core";
import glyphs from "../mobile/assets/icons/glyphs.json";
import { MARK_PATH } from "../mobile/constants/mark";
import { PIN_ICONS } from "../mobile/constants/pins";
import { palette, TOUCH_SIZE } from "../mobile/constants/theme";
import type { PinFace } from "../mobile/types/map";
import { launchChromium } from "./browser/chromium";
import { drawSampleFiles } from "./sampleJob/drawings";

const ASSETS = path.join(__dirname, "../mobile/assets");
const FONT = path.join(ASSETS, "icons/icons.ttf");

function mark(colour: string, share: number): string {
  const inset = 50 * (1 - share);
  return `<path d="${MARK_PATH}" fill="${colour}" fill-rule="evenodd" transform="translate(${inset} ${inset}) scale(${share})"/>`;
}

function badge(
  icon: keyof typeof glyphs,
  [x, y, radius]: [number, number, number],
  fill: string,
  ink: string,
): string {
  return `
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="white" stroke-width="${radius / 8}"/>
    <text x="${x}" y="${y}" font-family="icons" font-size="${radius * 1.3}" fill="${ink}"
      text-anchor="middle" dominant-baseline="central">&#${glyphs[icon]};</text>`;
}

async function draw(page: Page, file: string, size: number, shapes: string): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.locator("svg").evaluate((svg, content) => (svg.innerHTML = content), shapes);
  await page.screenshot({ path: path.join(ASSETS, file), omitBackground: true });
}

async function drawPin(page: Page, face: PinFace): Promise<void> {
  const pin = badge(
    PIN_ICONS[face],
    [50, 50, 32],
    palette[face === "failed" ? "fail" : face],
    "white",
  );
  const clock = badge("clock-outline", [78, 22, 18], palette.waiting, palette.ink);
  for (const density of [1, 2, 3]) {
    const suffix = density === 1 ? ".png" : `@${density}x.png`;
    await draw(page, `pins/${face}${suffix}`, TOUCH_SIZE * density, pin);
    await draw(page, `pins/${face}-pending${suffix}`, TOUCH_SIZE * density, pin + clock);
  }
}

/** Draws the icon, the splash and the map's pins from the app's own mark and palette. */
async function main(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.setContent(`
    <style>@font-face { font-family: icons; src: url(data:font/ttf;base64,${readFileSync(FONT, "base64")}) }</style>
    <svg viewBox="0 0 100 100" style="position: fixed; inset: 0"></svg>`);

  await draw(
    page,
    "icon.png",
    1024,
    `<rect width="100" height="100" fill="${palette.action}"/>${mark("white", 0.68)}`,
  );
  await draw(page, "adaptive-icon.png", 1024, mark("white", 0.5));
  await draw(page, "splash.png", 512, mark(palette.action, 1));
  await draw(page, "notification-icon.png", 96, mark("white", 0.9));
  for (const face of Object.keys(PIN_ICONS)) await drawPin(page, face as PinFace);
  await drawSampleFiles(page);
  await browser.close();
}

void main();
