import type { Envelope } from "../records/envelope";
import type { Entity } from "../records/kinds";
import { fromColumn, toColumn, type Column } from "./columns";
import type { PullPage } from "./wire";

/** A page as it travels. */
export interface PackedPage extends Omit<PullPage, "records"> {
  records: { [E in Entity]?: Column };
}

/** Most records are never edited, so their one time is sent once. */
function pack(records: Envelope[]): Column {
  const column = toColumn(records);
  if ("fields" in column) {
    column.fields.updatedAt = toColumn(
      records.map(({ createdAt, updatedAt }) => (updatedAt === createdAt ? "" : updatedAt)),
    );
  }
  return column;
}

function unpack(column: Column): Envelope[] {
  const records = fromColumn(column) as Envelope[];
  for (const record of records) record.updatedAt ||= record.createdAt;
  return records;
}

export function packPage(page: PullPage): PackedPage {
  const packed = Object.entries(page.records).map(([entity, records]) => [entity, pack(records)]);
  return { ...page, records: Object.fromEntries(packed) };
}

export function unpackPage(page: PackedPage): PullPage {
  const unpacked = Object.entries(page.records).map(([entity, column]) => [entity, unpack(column)]);
  return { ...page, records: Object.fromEntries(unpacked) };
}
