import { entities, recordKey, referencesOf, type Edit, type Lineage } from "@tackline/rules";
import { findPastVersions } from "../database/history";
import type { Sql } from "../database/pool";
import { findRecords } from "../database/records";

/** Every stored version of the records that the edits change or refer to. */
export async function loadLineages(sql: Sql, edits: Edit[]): Promise<Map<string, Lineage>> {
  const wanted = edits.flatMap(({ entity, record }) => [
    { entity, id: record.id },
    ...referencesOf(entity, record),
  ]);
  const lineages = new Map<string, Lineage>();

  for (const entity of entities) {
    const ids = wanted.filter((reference) => reference.entity === entity).map(({ id }) => id);
    if (ids.length === 0) continue;

    const found = await findRecords(sql, entity, ids);
    for (const current of found) lineages.set(recordKey(entity, current.id), { current, past: [] });
    for (const version of await findPastVersions(
      sql,
      entity,
      found.map(({ id }) => id),
    )) {
      lineages.get(recordKey(entity, version.id))?.past.push(version);
    }
  }
  return lineages;
}
