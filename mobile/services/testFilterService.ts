import { shiftDayOf, shiftSpanOf, type Project, type ReviewedTest } from "@tackline/rules";
import type { Sql } from "./database";
import { conditionOf, listOpenFailures, listTests, type TestScope } from "./testService";

/** A shift, lot or lift that is left out means all of them. */
export interface TestFilter {
  day?: string;
  lot?: string;
  lift?: string;
  onlyOpenFailures?: boolean;
}

export type FilterName = "day" | "lot" | "lift";

export interface OptionsQuery {
  name: FilterName;
  day?: string;
  limit: number;
}

export interface FilteredTests {
  tests: ReviewedTest[];
  hasEarlier: boolean;
}

const SQL = {
  newestTime: (scope: string) => `
    SELECT created_at AS time FROM pins WHERE ${scope} AND is_test
    ORDER BY created_at DESC LIMIT 1`,
  names: (column: "lot" | "lift", scope: string) => `
    SELECT ${column} AS name FROM pins WHERE ${scope} AND ${column} <> ''
    GROUP BY ${column} ORDER BY max(created_at) DESC LIMIT ?`,
};

function scopeOf(project: Project, { day, lot, lift }: TestFilter): TestScope {
  return { projectId: project.id, lot, lift, ...(day ? shiftSpanOf(day, project) : {}) };
}

/** The newest shifts that have tests. It steps from shift to shift, and reads one test of each. */
export async function listShiftDays(sql: Sql, project: Project, limit: number): Promise<string[]> {
  const days: string[] = [];
  let until: string | undefined;
  while (days.length < limit) {
    const { text, values } = conditionOf({ projectId: project.id, until });
    const [newest] = await sql.all<{ time: string }>(SQL.newestTime(text), values);
    if (!newest) break;
    const day = shiftDayOf(newest.time, project);
    days.push(day);
    until = shiftSpanOf(day, project).from;
  }
  return days;
}

/** What a filter can be set to, newest first. Lots and lifts are those of the chosen shift. */
export async function listFilterOptions(
  sql: Sql,
  project: Project,
  { name, day, limit }: OptionsQuery,
  now: number,
): Promise<string[]> {
  // The shift under way is always there, since its standard counts are taken before its first test.
  if (name === "day")
    return [...new Set([shiftDayOf(now, project), ...(await listShiftDays(sql, project, limit))])];
  const { text, values } = conditionOf(scopeOf(project, { day }));
  const rows = await sql.all<{ name: string }>(SQL.names(name, text), [...values, limit]);
  return rows.map((row) => row.name);
}

export async function filterTests(
  sql: Sql,
  project: Project,
  filter: TestFilter,
  limit: number,
): Promise<FilteredTests> {
  const scope = scopeOf(project, filter);
  const tests = await (filter.onlyOpenFailures
    ? listOpenFailures(sql, scope)
    : listTests(sql, scope, limit + 1));
  return { tests: tests.slice(0, limit), hasEarlier: tests.length > limit };
}
