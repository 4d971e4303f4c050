const { buildSync } = require("esbuild");
const { cpSync, rmSync } = require("node:fs");
const path = require("node:path");

const dist = path.join(__dirname, "dist");

rmSync(dist, { recursive: true, force: true });
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ["main.ts", "commands/createCompany.ts", "commands/newEpoch.ts"],
  entryNames: "[name]",
  outdir: dist,
  bundle: true,
  platform: "node",
  target: "node20",
  // The root tsconfig extends Expo's, which a server does not install.
  tsconfigRaw: { compilerOptions: { strict: true } },
  // The rules are TypeScript, so they are compiled in. Every other package loads as installed.
  packages: "external",
  alias: { "@tackline/rules": "../rules" },
});
cpSync(path.join(__dirname, "database/migrations"), path.join(dist, "migrations"), {
  recursive: true,
});
