import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NOT_FOR_PHONES: Record<string, RegExp> = {
  "code that is not the app's": /^\/?(\.\.\/)*(dev|tests|bench|server)\//,
  "a whole icon font": /\/node_modules\/.*(\.ttf$|\/glyphmaps\/)/,
  "all of Paper": /\/react-native-paper\/(src|lib\/\w+)\/index\./,
  "all of date-fns": /\/date-fns\/(index|locale)\./,
};

/** Fails if an exported phone bundle holds a file that must not ship. */
function checkBundle(exportFolder: string, platform: string): void {
  const folder = path.join(exportFolder, "_expo/static/js", platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith(".map"));
  const sources: string[] = maps.flatMap(
    (name) => JSON.parse(readFileSync(path.join(folder, name), "utf8")).sources,
  );
  // Shows that the paths have the form that the patterns expect.
  if (!sources.includes("/rules/index.ts"))
    throw new Error(`The ${platform} source map does not list /rules/index.ts`);

  const faults = Object.entries(NOT_FOR_PHONES).flatMap(([what, pattern]) =>
    sources.filter((source) => pattern.test(source)).map((source) => `  ${what}: ${source}`),
  );
  if (faults.length > 0) throw new Error([`The ${platform} bundle holds`, ...faults].join("\n"));
  console.log(`The ${platform} bundle has ${sources.length} files, and none that must stay out.`);
}

for (const platform of ["android", "ios"]) checkBundle(process.argv[2] ?? "dist", platform);
