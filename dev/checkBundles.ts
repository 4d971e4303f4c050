import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NOT_FOR_PHONES = /^\/?(\.\.\/)*(dev|tests|bench|server)\//;

/** Fails if an exported phone bundle holds a file that must not ship. */
function checkBundle(exportFolder: string, platform: string): void {
  const folder = path.join(exportFolder, "_expo/static/js", platform);
  const maps = readdirSync(folder).filter((name) => name.endsWith(".map"));
  const sources: string[] = maps.flatMap(
    (name) => JSON.parse(readFileSync(path.join(folder, name), "utf8")).sources,
  );
  // Shows that the paths have the form that the pattern expects.
  if (!sources.includes("/rules/index.ts"))
    throw new Error(`The ${platform} source map does not list /rules/index.ts`);

  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}`);
  console.log(`The ${platform} bundle has ${sources.length} files, none from dev/.`);
}

for (const platform of ["android", "ios"]) checkBundle(process.argv[2] ?? "dist", platform);
