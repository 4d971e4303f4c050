import path from "node:path";
import { launchChromium } from "../../dev/browser/chromium";
import {
  fill,
  openPreviewPhone,
  PASSCODE,
  pickFile,
  setSwitch,
  shown,
  signIn,
  tap,
} from "../../dev/browser/previewPhone";
import { servePreview } from "../../dev/browser/servePreview";
import { afterThisTest } from "../support/cleanUp";
import { createJob, PASSWORD } from "../support/company";
import { serverForThisFile } from "../support/server";

const BUILD_AND_RUN_MS = 600_000;

const server = serverForThisFile();

test(
  "a test recorded with no signal outlives the app, and reaches PostgreSQL and the foreman's map",
  async () => {
    const [job, preview, browser] = await Promise.all([
      createJob(server),
      servePreview(),
      launchChromium(),
    ]);
    afterThisTest(() => Promise.all([browser.close(), preview.close()]));
    const addresses = { previewUrl: preview.url, serverUrl: server.url };

    const foreman = await openPreviewPhone(browser, addresses);
    await signIn(foreman, job.foreman.email, PASSWORD);
    await tap(foreman, "Route 6 overlay", "Menu", "Alignment setup");
    await pickFile(foreman, "Import file", path.join(__dirname, "centreline.csv"));
    await shown(foreman, "12+50.00 to 20+00.00").waitFor();
    await tap(foreman, "Save alignment");

    const crew = await openPreviewPhone(browser, addresses);
    await signIn(crew, job.crew.email, PASSWORD);
    await tap(crew, "Route 6 overlay");
    await shown(crew, "12+50.00").waitFor();
    await setSwitch(crew, "Signal", false);
    await tap(crew, "Go to station");
    await fill(crew, { Station: "13+50" });
    await tap(crew, "Go", "Gauge");
    await fill(crew, { "Wet density": "145", Moisture: "5.0", "Target max density": "145" });
    await shown(crew, "Pass").waitFor();
    await tap(crew, "Save reading");
    await shown(crew, "27-114 · 1 pending").waitFor();

    await crew.reload();
    await tap(crew, ...PASSCODE);
    await shown(crew, "1 pending").waitFor();
    await setSwitch(crew, "Signal", true);

    await tap(foreman, "Gauge 1 · Pass");
    await shown(foreman, "13+50.00 · On the line").waitFor();
    const stored = await server.pool.query("SELECT station, compaction_pct, result FROM pins");
    expect(stored.rows).toEqual([{ station: 1350, compaction_pct: 95.2, result: "pass" }]);
  },
  BUILD_AND_RUN_MS,
);
