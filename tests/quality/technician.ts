import { createStationing } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { listMixes } from "../../mobile/services/mixService";
import { completeTest, coreStart, gaugeStart } from "../../mobile/services/testEntries";
import { selectProject } from "../../mobile/store/directorySlice";
import { saveMix } from "../../mobile/store/mixSlice";
import { savePin, startPinForm } from "../../mobile/store/pinSlice";
import { loadTests, selectTestsView } from "../../mobile/store/qualitySlice";
import { shareReport } from "../../mobile/store/reportSlice";
import { createJob } from "../support/company";
import { signedInPhone } from "../support/phone";
import { STRAIGHT_LINE } from "../support/records";

export const SURFACE_MIX = {
  name: "SP 12.5",
  material: "asphalt",
  targetDensity: 155,
  matMinPct: 92,
  jointMinPct: 90,
  maxPct: null,
};

export const JUNE_9 = "2027-06-09";

const line = createStationing(STRAIGHT_LINE, "ft");
const OPTIONAL_NUMBERS = ["depthIn", "thickness", "bulkSG", "maxSG"];

/** Does a technician's work on a phone, through the same services and thunks as the forms. */
export class Technician {
  constructor(phone) {
    this.phone = phone;
    this.projectId = phone.job.projectId;
  }

  setClock(moment) {
    this.phone.clock.skewBy(Date.parse(moment) - Date.now());
  }

  saveMix(mix = SURFACE_MIX) {
    return this.phone.dispatch(saveMix({ id: randomUUID(), projectId: this.projectId, ...mix }));
  }

  /** Fills in a form and saves it. `params` can name the pin to edit or to retest. */
  async save(type, { station = 1350, offset = 12, ...typed }, params = {}) {
    const { phone, projectId } = this;
    const { editing, retestOf } = params;
    const opened = { ...(await phone.dispatch(startPinForm(projectId, type))), ...params };
    const start = type === "gauge" ? gaugeStart(opened) : coreStart(opened);
    const test = completeTest(
      { ...start, ...typed },
      start,
      await listMixes(phone.database, projectId),
    );
    for (const name of OPTIONAL_NUMBERS) test[name] ??= null;
    const place = editing ?? retestOf ?? line.pointsAt(station, offset)[0];
    const id = editing?.id ?? randomUUID();
    return phone.dispatch(savePin({ id, projectId, type, place, editing, [type]: test }));
  }

  read(wetDensity, typed = {}) {
    return this.save("gauge", { wetDensity, ...typed });
  }

  retest(retestOf, wetDensity) {
    return this.save("gauge", { wetDensity }, { retestOf });
  }

  edit(editing, typed = {}) {
    return this.save(editing.type, typed, { editing });
  }

  /** The numbers of the tests that the Tests screen lists, lowest first. */
  async listed(filter, limit = 500) {
    const project = this.phone.select(selectProject, this.projectId);
    await this.phone.dispatch(loadTests({ project, viewId: "list", filter, limit }));
    const { tests } = this.phone.select(selectTestsView, "list");
    return tests.map(({ test }) => test.testNo ?? test.coreId).sort();
  }

  async share(format, day = JUNE_9) {
    await this.phone.dispatch(shareReport({ projectId: this.projectId, day }, format));
    return this.phone.device.printer.shared.at(-1);
  }

  async csvRows(day) {
    const { text } = await this.share("csv", day);
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }
}

/** A foreman with no signal, at 9 pm on June 9, on a stationed job with one asphalt mix. */
export async function startShift(server) {
  const job = await createJob(server);
  const phone = await signedInPhone(job, job.foreman, { signal: false });
  const technician = new Technician(phone);
  technician.setClock("2027-06-09T21:00-05:00");
  await phone.saveStraightLine();
  const mix = await technician.saveMix();
  return { phone, technician, mix, inLot3: { mixChoice: mix.id, lot: "3", lift: "Top" } };
}

/** The rows of the report's table with this title, each as its cells joined by bars. */
export function tableIn(html, title) {
  const table = html.split("<h2>").find((part) => part.startsWith(`${title}</h2>`));
  const rows = table.match(/<tr class.*?<\/tr>/g) ?? [];
  return rows.map((row) =>
    [...row.matchAll(/<td.*?>(.*?)<\/td>/g)]
      .map(([, cell]) => cell)
      .join(" | ")
      .replace(/\s/g, " "),
  );
}
