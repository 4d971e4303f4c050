import type { Message } from "@tackline/rules";
import type { Sql } from "./pool";
import { recordTables } from "./recordTables";
import { recordJson } from "./tableSql";

export interface AddressedMessage {
  message: Message;
  userIds: string[];
}

const SQL = {
  withReaders: `
    SELECT ${recordJson(recordTables.message)} AS message, ARRAY(
      SELECT user_id::text FROM project_members
      WHERE project_id = messages.project_id AND NOT removed
        AND (audience IS NULL OR user_id = ANY(audience))
    ) AS "userIds"
    FROM messages WHERE id = ANY($1) ORDER BY seq`,
};

/** The messages in the server's order, each with those who may read it now. */
export async function findAddressedMessages(sql: Sql, ids: string[]): Promise<AddressedMessage[]> {
  return (await sql.query({ name: "addressed messages", text: SQL.withReaders }, [ids])).rows;
}
