import {
  lotsNamedBy,
  shiftIdOf,
  shiftSpanOf,
  type LotFigures,
  type Project,
  type ReviewedTest,
  type Shift,
} from "@tackline/rules";
import type { Sql } from "./database";
import { getRecord } from "./recordService";
import { listCoresAwaitingLab, listLotFigures, listOpenFailures, listTests } from "./testService";

/** What a shift's report is made from. Tests are oldest first. */
export interface ShiftWork {
  shift: Shift | null;
  tests: ReviewedTest[];
  lots: LotFigures[];
  /** What is outstanding stays on each report until it is settled, so these reach into earlier shifts. */
  openFailures: ReviewedTest[];
  awaitingLab: ReviewedTest[];
}

export async function getShiftWork(sql: Sql, project: Project, day: string): Promise<ShiftWork> {
  const projectId = project.id;
  const { from, until } = shiftSpanOf(day, project);
  const tests = await listTests(sql, { projectId, from, until });
  return {
    shift: await getRecord(sql, "shift", shiftIdOf(projectId, day)),
    tests: tests.reverse(),
    lots: await listLotFigures(sql, projectId, lotsNamedBy(tests)),
    openFailures: (await listOpenFailures(sql, { projectId, until })).reverse(),
    awaitingLab: (await listCoresAwaitingLab(sql, { projectId, until })).reverse(),
  };
}
