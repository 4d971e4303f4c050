// Prints how far 50 MB uploads raise the built server's peak memory. Linux only.
// It passes MEDIA_STORE and the S3 settings on from its own environment.
import { limits, photoPath } from "@tackline/rules";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { createPool } from "../../server/database/pool";
import { signedInJob } from "./support/job";
import { jpegBytes, sample } from "./support/samples";

const FILE = jpegBytes(limits.fileBytes);

function megabytes({ pid }, field) {
  const status = readFileSync(`/proc/${pid}/status`, "utf8");
  return Math.round(new RegExp(`${field}:\\s+(\\d+)`).exec(status)[1] / 1024);
}

function addressOf(server) {
  return new Promise((resolve, reject) => {
    server.once("exit", () => reject(new Error("The server did not start.")));
    server.stdout.on("data", (line) => {
      const [, url] = /listening at (http:[^"]+)/.exec(line) ?? [];
      if (url) resolve(url);
    });
  });
}

async function uploadTogether(server, job, count) {
  const photos = Array.from({ length: count }, () => sample(job, "photo"));
  await job.crew.push(...photos);

  // This resets the process's peak to what it holds now.
  writeFileSync(`/proc/${server.pid}/clear_refs`, "5");
  const before = megabytes(server, "VmRSS");
  const replies = await Promise.all(
    photos.map(({ payload }) => job.crew.upload(photoPath(payload.id), FILE)),
  );
  const stored = replies.filter(({ status }) => status === 200).length;
  const added = megabytes(server, "VmHWM") - before;
  console.log(`${stored} of ${count} stored: ${before} MB before, ${added} MB more at the peak`);
}

async function measure(count) {
  const database = `tackline_test_${process.pid}`;
  const DATABASE_URL = await ensureDatabase(database);
  const MEDIA_FOLDER = mkdtempSync(path.join(tmpdir(), "tackline-media-"));
  const unusedMail = { SMTP_URL: "smtp://127.0.0.1", MAIL_FROM: "tackline@operator.test" };
  const server = spawn(process.execPath, [path.join(__dirname, "../../server/dist/main.js")], {
    env: { ...process.env, ...unusedMail, DATABASE_URL, MEDIA_FOLDER, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const ended = once(server, "exit");
  const pool = createPool(DATABASE_URL, () => undefined);
  try {
    await uploadTogether(server, await signedInJob({ url: await addressOf(server), pool }), count);
  } finally {
    server.kill();
    await Promise.all([ended, pool.end()]);
    await dropDatabase(database);
    rmSync(MEDIA_FOLDER, { recursive: true });
  }
}

void measure(1).then(() => measure(10));
