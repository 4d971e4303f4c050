import type { Note, Pin } from "@tackline/rules";
import type { Sql } from "./database";

export interface ListedNote {
  note: Note;
  pin: Pin | null;
  photoCount: number;
}

/** A project's newest notes, or those of one pin. */
export type NoteQuery = { projectId: string; limit: number } | { pinId: string };

const NOTES = `
  SELECT record,
    (SELECT record FROM pins WHERE id = notes.pin_id AND deleted = 0) AS pin,
    (SELECT count(*) FROM photos WHERE note_id = notes.id AND deleted = 0) AS photoCount
  FROM notes`;

const SQL = {
  ofProject: `${NOTES} WHERE project_id = ? AND deleted = 0 ORDER BY created_at DESC LIMIT ?`,
  ofPin: `${NOTES} WHERE pin_id = ? AND deleted = 0 ORDER BY created_at DESC`,
};

export async function listNotes(sql: Sql, query: NoteQuery): Promise<ListedNote[]> {
  const [statement, values] =
    "pinId" in query ? [SQL.ofPin, [query.pinId]] : [SQL.ofProject, [query.projectId, query.limit]];
  const rows = await sql.all<{ record: string; pin: string | null; photoCount: number }>(
    statement,
    values,
  );
  return rows.map(({ record, pin, photoCount }) => ({
    note: JSON.parse(record),
    pin: JSON.parse(pin ?? "null"),
    photoCount,
  }));
}
