import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import subsetFont from "subset-font";
import { ICON_NAMES } from "./constants/icons";

// Material Design Icons, by Pictogrammers (https://pictogrammers.com), under the Apache License 2.0.
const WHOLE_FONT = require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf");
const STYLESHEET = require.resolve("@mdi/font/css/materialdesignicons.css");
const FOLDER = path.join(__dirname, "assets/icons");

function codePointOf(name: string, stylesheet: string): number {
  const rule = new RegExp(String.raw`\.mdi-${name}::before {\s*content: "\\(\w+)"`);
  const hexadecimal = stylesheet.match(rule)?.[1];
  if (!hexadecimal) throw new Error(`Material Design Icons has no icon named "${name}"`);
  return parseInt(hexadecimal, 16);
}

/** Writes a font of only the icons that the app draws, and their code points. */
async function main(): Promise<void> {
  const stylesheet = await readFile(STYLESHEET, "utf8");
  const glyphs = Object.fromEntries(
    ICON_NAMES.map((name) => [name, codePointOf(name, stylesheet)]),
  );
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(await readFile(WHOLE_FONT), characters, { targetFormat: "sfnt" });

  await mkdir(FOLDER, { recursive: true });
  await writeFile(path.join(FOLDER, "icons.ttf"), font);
  await writeFile(path.join(FOLDER, "glyphs.json"), JSON.stringify(glyphs));
}

void main();
