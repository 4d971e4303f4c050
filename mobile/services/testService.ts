import {
  lotFiguresOf,
  reviewTests,
  type LotFigures,
  type Pin,
  type ReviewedTest,
} from "@tackline/rules";
import type { SqlValue } from "../types/device";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

/** Which tests to read. Each part that is given narrows it. */
export interface TestScope {
  projectId: string;
  from?: string;
  until?: string;
  lot?: string;
  lift?: string;
}

const CONDITIONS: [keyof TestScope, string][] = [
  ["projectId", "project_id = ?"],
  ["from", "created_at >= ?"],
  ["until", "created_at < ?"],
  // SQLite takes a partial index only where the query repeats the index's own condition.
  ["lot", "lot = ? AND lot <> ''"],
  // Most tests share a lift. `likely` says so, and any narrower index then comes first.
  ["lift", "likely(lift = ?) AND lift <> ''"],
];

const NO_LIMIT = -1;

const SQL = {
  tests: (scope: string) => `
    SELECT record FROM pins WHERE ${scope} AND is_test ORDER BY created_at DESC LIMIT ?`,
  // Most failures end at their first retest. Leaving those out keeps a season's worth unread.
  possiblyOpen: (scope: string) => `
    SELECT record FROM pins AS failure WHERE ${scope} AND result = 'fail' AND NOT EXISTS (
      SELECT 1 FROM pins WHERE retest_of = failure.id AND deleted = 0 AND result = 'pass'
    ) ORDER BY created_at DESC`,
  awaitingLab: (scope: string) => `
    SELECT record FROM pins WHERE ${scope} AND type = 'core' AND result IS NULL
    ORDER BY created_at DESC`,
  linked: `
    WITH RECURSIVE linked (id) AS (
      SELECT value FROM json_each(?1)
      UNION SELECT retest_of FROM linked CROSS JOIN pins USING (id) WHERE retest_of IS NOT NULL
      UNION SELECT pins.id FROM linked CROSS JOIN pins ON retest_of = linked.id
    )
    SELECT record FROM linked CROSS JOIN pins USING (id)
    WHERE id NOT IN (SELECT value FROM json_each(?1))`,
};

/** A scope as the condition of a query on pins. */
export function conditionOf(scope: TestScope): { text: string; values: SqlValue[] } {
  const given = CONDITIONS.filter(([name]) => scope[name] !== undefined);
  return {
    text: ["deleted = 0", ...given.map(([, condition]) => condition)].join(" AND "),
    values: given.map(([name]) => scope[name] ?? null),
  };
}

/** Sees each test together with its retests, whichever shift or lot those are in. */
export async function reviewPins(sql: Sql, pins: Pin[]): Promise<ReviewedTest[]> {
  const ids = pins.map(({ id }) => id);
  const linked = await queryRecords<Pin>(sql, SQL.linked, [JSON.stringify(ids)]);
  const reviewed = reviewTests([...pins, ...linked]);
  return ids.flatMap((id) => reviewed.get(id) ?? []);
}

/** Newest first, like the lists below. */
export async function listTests(
  sql: Sql,
  scope: TestScope,
  limit: number = NO_LIMIT,
): Promise<ReviewedTest[]> {
  const { text, values } = conditionOf(scope);
  return reviewPins(sql, await queryRecords(sql, SQL.tests(text), [...values, limit]));
}

export async function listOpenFailures(sql: Sql, scope: TestScope): Promise<ReviewedTest[]> {
  const { text, values } = conditionOf(scope);
  const failures = await reviewPins(sql, await queryRecords(sql, SQL.possiblyOpen(text), values));
  return failures.filter(({ isOpenFailure }) => isOpenFailure);
}

export async function listCoresAwaitingLab(sql: Sql, scope: TestScope): Promise<ReviewedTest[]> {
  const { text, values } = conditionOf(scope);
  return reviewPins(sql, await queryRecords(sql, SQL.awaitingLab(text), values));
}

export async function listLotFigures(
  sql: Sql,
  projectId: string,
  lots: string[],
): Promise<LotFigures[]> {
  const testsByLot = await Promise.all(lots.map((lot) => listTests(sql, { projectId, lot })));
  return lotFiguresOf(testsByLot.flat());
}
