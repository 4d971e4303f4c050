import type { Bounds, LatLon, Pin, PinType } from "@tackline/rules";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

/** The pins in one square of a grid laid over the map. */
export interface PinCell extends LatLon, Bounds {
  count: number;
  failed: number;
  pending: number;
  /** The pin, when the square holds only one. */
  pin: Pin | null;
}

export interface Grid {
  view: Bounds;
  latStep: number;
  lonStep: number;
}

const IN_VIEW =
  "project_id = ?1 AND deleted = 0 AND lat BETWEEN ?2 AND ?3 AND lon BETWEEN ?4 AND ?5";
const UNSENT_ROWS = "(SELECT pins.rowid FROM outbox CROSS JOIN pins ON pins.id = entity_id)";

const SQL = {
  // SQLite does the first round of clustering, so JavaScript never holds more than a screenful.
  cells: `
    SELECT *, (south + north) / 2 AS lat, (west + east) / 2 AS lon,
      (SELECT record FROM pins WHERE rowid = cells.one AND cells.count = 1) AS pin
    FROM (
      SELECT count(*) AS count, rowid AS one,
        min(lat) AS south, max(lat) AS north, min(lon) AS west, max(lon) AS east,
        count(*) FILTER (WHERE result = 'fail') AS failed,
        count(*) FILTER (WHERE rowid IN ${UNSENT_ROWS}) AS pending
      FROM pins WHERE ${IN_VIEW}
      GROUP BY (CAST((lat + 90) / ?6 AS INTEGER) << 32) + CAST((lon + 180) / ?7 AS INTEGER)
    ) AS cells`,
  within: `SELECT record FROM pins WHERE ${IN_VIEW} ORDER BY created_at DESC`,
  newest:
    "SELECT record FROM pins WHERE project_id = ? AND deleted = 0 ORDER BY created_at DESC LIMIT 1",
  // An unsent pin is the latest whatever its time, which the server has not corrected yet.
  latestBy: `
    SELECT record FROM pins WHERE id = coalesce(
      (SELECT entity_id FROM outbox CROSS JOIN pins ON pins.id = entity_id
       WHERE op = 'create' AND pins.project_id = ?1 AND deleted = 0 AND type = ?2 AND retest_of IS NULL
       ORDER BY position DESC LIMIT 1),
      (SELECT id FROM pins WHERE project_id = ?1 AND deleted = 0 AND type = ?2 AND created_by = ?3 AND retest_of IS NULL
       ORDER BY created_at DESC LIMIT 1),
      (SELECT id FROM pins WHERE project_id = ?1 AND deleted = 0 AND type = ?2 AND retest_of IS NULL
       ORDER BY created_at DESC LIMIT 1)
    )`,
  nearest: `
    SELECT record FROM pins JOIN (
      SELECT rowid AS near, abs(lat - ?2) + abs(lon - ?3) AS distance FROM pins
      WHERE project_id = ?1 AND deleted = 0 ORDER BY distance LIMIT 25
    ) ON pins.rowid = near ORDER BY distance`,
  highestTestNo: "SELECT max(test_no) AS highest FROM pins WHERE project_id = ? AND deleted = 0",
};

function edgesOf({ south, north, west, east }: Bounds): number[] {
  return [south, north, west, east];
}

export async function listPinCells(
  sql: Sql,
  projectId: string,
  { view, latStep, lonStep }: Grid,
): Promise<PinCell[]> {
  const values = [projectId, ...edgesOf(view), latStep, lonStep];
  const rows = await sql.all<Omit<PinCell, "pin"> & { pin: string | null }>(SQL.cells, values);
  return rows.map((row) => ({ ...row, pin: row.pin ? JSON.parse(row.pin) : null }));
}

export function listPinsWithin(sql: Sql, projectId: string, bounds: Bounds): Promise<Pin[]> {
  return queryRecords(sql, SQL.within, [projectId, ...edgesOf(bounds)]);
}

export async function getNewestPin(sql: Sql, projectId: string): Promise<Pin | null> {
  const [pin] = await queryRecords<Pin>(sql, SQL.newest, [projectId]);
  return pin ?? null;
}

/** Where the user has made none, or no user is given, it is the project's latest. */
export async function getLatestPinBy(
  sql: Sql,
  projectId: string,
  type: PinType,
  userId: string | null,
): Promise<Pin | null> {
  const [pin] = await queryRecords<Pin>(sql, SQL.latestBy, [projectId, type, userId]);
  return pin ?? null;
}

export async function getNextTestNo(sql: Sql, projectId: string): Promise<number> {
  const [row] = await sql.all<{ highest: number | null }>(SQL.highestTestNo, [projectId]);
  return (row?.highest ?? 0) + 1;
}

export function listNearestPins(sql: Sql, projectId: string, { lat, lon }: LatLon): Promise<Pin[]> {
  return queryRecords(sql, SQL.nearest, [projectId, lat, lon]);
}
