import type { Fact } from "../../types/fact";
import { chartSvg } from "../chart/chartSvg";
import { layOutChart } from "../chart/layOutChart";
import { i18n, t } from "../i18n";
import { dotted } from "../labels/numberLabels";
import { BLANK } from "../labels/pinLabels";
import { jobMomentLabel, shiftFacts, shiftName, shiftSpanLabel } from "../labels/shiftLabels";
import { markup } from "../markup";
import { tallyFacts, type DailyReport } from "./dailyReport";
import { FONT_SIZE, PAGE_WIDTH, pageStyle } from "./pageStyle";
import { paginate, titledBlock, type Block } from "./paginate";
import { coreTable, gaugeTable, lotTable, mixTable, outstandingTables } from "./reportTables";
import { headingsHeight, rowHeight, tableHtml } from "./table";

const CHART_SIZE = { width: PAGE_WIDTH, height: 200, fontSize: FONT_SIZE };

/** Labels over their values, side by side. */
function factsBlock(facts: Fact[]): Block {
  const columns = facts.map(({ label }) => ({ heading: label, width: 1 }));
  const cells = facts.map(({ value }) => value);
  return {
    content: tableHtml(columns, [{ cells }]),
    height: headingsHeight(columns) + rowHeight(columns, cells),
  };
}

function headerBlocks(report: DailyReport): Block[] {
  const { companyName, project, day, tests, names } = report;
  const technicians = [...new Set(tests.map(({ pin }) => pin.createdBy))].map((id) => names[id]);
  const title = markup`<h1><span>${t("report.heading")}</span><span class="shortened">${companyName}</span></h1>`;
  return [
    { content: title, height: 30 },
    factsBlock([
      { label: t("report.project"), value: dotted(project.number, project.name) },
      { label: t("shift.label"), value: shiftSpanLabel(day, project) },
      { label: t("report.technicians"), value: technicians.join(", ") || BLANK },
      { label: t("report.madeAt"), value: jobMomentLabel(report.madeAt, project.timeZone) },
    ]),
    factsBlock(shiftFacts(report.shift)),
    factsBlock(tallyFacts(report)),
  ];
}

function chartBlocks({ tests, stationing }: DailyReport): Block[] {
  const chart = stationing && layOutChart(tests, stationing, CHART_SIZE);
  if (!chart) return [];
  const picture = { content: chartSvg(chart), height: chart.height };
  return [titledBlock(t("tests.chart"), picture, t("tests.chartLegend"))];
}

function signatureBlock(): Block {
  const lines = [t("report.signature.technician"), t("report.signature.inspector")].map(
    (signer) => markup`<p>${signer}</p><p>${t("report.signature.date")}</p>`,
  );
  return {
    content: markup`<div class="signatures">${lines}</div>`,
    height: 62,
    isNeverAlone: true,
  };
}

export function reportHtml(report: DailyReport): string {
  const { project, day } = report;
  const title = dotted(t("report.heading"), shiftName(day), project.number, project.name);
  const pages = paginate([
    ...headerBlocks(report),
    mixTable(report),
    ...chartBlocks(report),
    gaugeTable(report),
    coreTable(report),
    lotTable(report),
    ...outstandingTables(report),
    signatureBlock(),
  ]);
  const sections = pages.map((contents, index) => {
    const pageNumber = t("report.page", { page: index + 1, pages: pages.length });
    return markup`
      <section>
        <header><span class="shortened">${title}</span><span>${pageNumber}</span></header>
        ${contents}
      </section>`;
  });
  return markup`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${pageStyle}</style>
      </head>
      <body>${sections}</body>
    </html>`.source;
}
