import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { dropDatabase, ensureDatabase } from "../../../dev/postgres";
import { createPool } from "../../../server/database/pool";
import { afterThisTest } from "../../support/cleanUp";
import { startSmtp } from "./smtp";

const SERVER = path.join(__dirname, "../../../server");

export function buildServer() {
  return promisify(execFile)(process.execPath, [path.join(SERVER, "build.js")]);
}

function launch(script, args, options) {
  const child = spawn(process.execPath, [path.join(SERVER, "dist", script), ...args], options);
  let output = "";
  child.stdout.on("data", (data) => (output += data));
  child.stderr.on("data", (data) => (output += data));
  const ended = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

  /** Resolves to the match, once the process has printed one. */
  async function prints(pattern) {
    while (!pattern.test(output)) {
      if (child.stdout.closed) throw new Error(`It ended after printing:\n${output}`);
      await Promise.race([once(child.stdout, "data"), ended]);
    }
    return pattern.exec(output);
  }

  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return ended;
  }

  afterThisTest(() => stop("SIGKILL"));
  return { ended, prints, stop };
}

/** What an operator has: the built server, an empty database, an SMTP server and a folder. */
export async function newInstallation() {
  const database = `tackline_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(database);
  const pool = createPool(databaseUrl, () => undefined);
  const folder = await mkdtemp(path.join(tmpdir(), "tackline-installation-"));
  const smtp = await startSmtp();
  afterThisTest(async () => {
    await pool.end();
    await dropDatabase(database);
    await rm(folder, { recursive: true, force: true });
  });

  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: "tackline@operator.test",
    PORT: "0",
  };

  /** Resolves to `{ exitCode, output }`. */
  function run(script, args = [], env = settings) {
    return launch(script, args, { cwd: folder, env }).ended;
  }

  async function start() {
    const server = launch("main.js", [], { cwd: folder, env: settings });
    const [, url] = await server.prints(/listening at (http:[^"]+)"/);
    return { ...server, url, pool };
  }

  return { settings, folder, smtp, run, start };
}
