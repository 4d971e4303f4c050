import { launchChromium } from "../../dev/browser/chromium";
import { PAGE_HEIGHT, PAGE_WIDTH } from "../../mobile/services/report/pageStyle";
import { serverForThisFile } from "../support/server";
import { startShift } from "./technician";

const server = serverForThisFile();

const LONG_LIFT = "Верхній шар покриття, WESTBOUND MAINLINE, second pass";

let browser;
let page;

/** The report of 200 readings, laid out as narrow as an iPhone prints it. */
async function openLongReport(lift) {
  const { technician, inLot3 } = await startShift(server);
  for (let index = 0; index < 200; index++)
    await technician.read(142 + (index % 20) / 2, { ...inLot3, lift, station: 1000 + 5 * index });
  const report = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: PAGE_HEIGHT } });
  await report.setContent((await technician.share("pdf")).text);
  return report;
}

beforeAll(async () => {
  browser = await launchChromium();
  page = await openLongReport("Top");
});
afterAll(() => browser.close());

test("each of 200 readings is printed under table headings on its own page", async () => {
  const underHeadings = page.locator("section table", { has: page.getByText("Wet density (pcf)") });

  expect(await underHeadings.locator("tbody tr").count()).toBe(200);
});

test("the PDF has as many pages as it says", async () => {
  const pdf = await page.pdf({ preferCSSPageSize: true });

  const printed = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
  expect(await page.locator("header").last().textContent()).toContain(
    `Page ${printed} of ${printed}`,
  );
});

test("long names overfill no page", async () => {
  const report = await openLongReport(LONG_LIFT);

  const heights = await report
    .locator("section")
    .evaluateAll((pages) => pages.map(({ offsetHeight }) => offsetHeight));

  expect(Math.max(...heights)).toBeLessThanOrEqual(PAGE_HEIGHT);
});
