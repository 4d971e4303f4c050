import type { Page } from "playwright-core";
import { fill, setSwitch, shown, tap } from "../../browser/previewPhone";
import { like, type Tour } from "../tour";

const SURFACE_MIX = "SP 12.5 surface";

async function scrollTo(page: Page, text: string | RegExp): Promise<void> {
  await shown(page, text).evaluate((element) => element.scrollIntoView());
}

async function backToProjects(page: Page, back: string): Promise<void> {
  while (await shown(page, back).isVisible()) await tap(page, back);
}

export const quality: Tour = {
  role: "foreman",
  async walk(page, words, shoot) {
    const { common, field, gauge, lots, mix, pin, report, result, retest, shift, test, tests } =
      words;
    await tap(page, "Route 6 overlay", tests.title);
    await shown(page, tests.chart).waitFor();
    await shoot("tests");
    await tap(page, report.title);
    await shown(page, shift.edit).waitFor();
    await shoot("daily-report");
    await tap(page, shift.edit);
    await shoot("shift-form");
    await tap(page, common.back, common.back);
    await scrollTo(page, lots.title);
    await shoot("tests-rows");
    await tap(page, lots.title);
    await shoot("tests-lots");
    await tap(page, lots.title, like(tests.shiftOf));
    await shoot("tests-shifts");
    await tap(page, tests.all.day, tests.failing);
    await shown(page, result.pass).waitFor({ state: "hidden" });
    await shoot("tests-failing");
    await tap(page, result.fail);
    await shoot("failure-open");
    await setSwitch(page, "Signal", false);
    await tap(page, retest.action);
    await shown(page, gauge.save).waitFor();
    await fill(page, { [field.wetDensity]: "144.8" });
    await shoot("retest-form");
    await tap(page, gauge.save);
    await shown(page, retest.closed).waitFor();
    await shoot("failure-closed");

    await backToProjects(page, common.back);
    await tap(page, "Airport Road widening", tests.title);
    await shoot("tests-empty");
    await tap(page, report.title);
    await shoot("daily-report-empty");
    await tap(page, common.menu, mix.listTitle);
    await shoot("mixes-empty");

    await backToProjects(page, common.back);
    await tap(page, "Route 6 overlay", common.menu, mix.listTitle);
    await shoot("mixes");
    await tap(page, SURFACE_MIX);
    await shoot("mix-form");
    await tap(page, common.back, common.back, pin.type.gauge, SURFACE_MIX);
    await shoot("choose-mix");
    await tap(page, SURFACE_MIX, test.rollingCheck);
    await fill(page, { [field.wetDensity]: "139.2" });
    await shoot("rolling-check");
    await scrollTo(page, field.depthIn);
    await shoot("gauge-form-mix");
    await tap(page, gauge.save);
    await shoot("gps-warning");
    await tap(page, pin.saveAnyway, pin.type.core);
    await scrollTo(page, test.areaLabel);
    await shoot("core-form-mix");

    await tap(page, common.back, common.menu, mix.listTitle, SURFACE_MIX);
    await fill(page, { [field.targetDensity]: "156.2" });
    await tap(page, mix.save);
    await shown(page, mix.add).waitFor();
    await tap(page, common.back, tests.title);
    await scrollTo(page, test.rollingCheck);
    await shoot("tests-tonight");
    await tap(page, test.rollingCheck, common.edit);
    await scrollTo(page, mix.changed);
    await shoot("mix-changed");
  },
};
