import type { Mix } from "@tackline/rules";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

const SQL = {
  ofProject: `
    SELECT record FROM mixes WHERE project_id = ? AND deleted = 0
    ORDER BY (record ->> 'name') COLLATE NOCASE`,
};

export function listMixes(sql: Sql, projectId: string): Promise<Mix[]> {
  return queryRecords(sql, SQL.ofProject, [projectId]);
}
