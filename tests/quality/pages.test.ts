import { launchChromium } from "../../dev/browser/chromium";
import { PAGE_HEIGHT, PAGE_WIDTH } from "../../mobile/services/report/pageStyle";
import { afterThisTest } from "../support/cleanUp";
import { serverForThisFile } from "../support/server";
import { startShift } from "./technician";

const server = serverForThisFile();

const LONG_LIFT = "Верхній шар покриття, WESTBOUND MAINLINE, second pass";

/** The report of 200 readings, laid out as narrow as an iPhone prints it. */
async function openLongReport(lift = "Top") {
  const { technician, inLot3 } = await startShift(server);
  for (let index = 0; index < 200; index++)
    await technician.read(142 + (index % 20) / 2, { ...inLot3, lift, station: 1000 + 5 * index });
  const browser = await launchChromium();
  afterThisTest(() => browser.close());
  const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: PAGE_HEIGHT } });
  await page.setContent((await technician.share("pdf")).text);
  return page;
}

test("each of 200 readings is printed under table headings on its own page", async () => {
  const page = await openLongReport();

  const underHeadings = page.locator("section table", { has: page.getByText("Wet density (pcf)") });

  expect(await underHeadings.locator("tbody tr").count()).toBe(200);
});

test("the PDF has as many pages as it says", async () => {
  const page = await openLongReport();

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const printed = pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
  expect(await page.locator("header").last().textContent()).toContain(
    `Page ${printed} of ${printed}`,
  );
});

test("long names overfill no page", async () => {
  const page = await openLongReport(LONG_LIFT);

  const heights = await page
    .locator("section")
    .evaluateAll((pages) => pages.map(({ offsetHeight }) => offsetHeight));

  expect(Math.max(...heights)).toBeLessThanOrEqual(PAGE_HEIGHT);
});
