import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { prepareDatabase } from "../../../mobile/services/database";
import { databaseNameOf, openVault } from "../../../mobile/services/vaultService";

let migrated;

/** Migrating each phone would be much of a schedule's cost, so all get a copy of the first's. */
export async function giveEmptyDatabase({ device, folder }, user) {
  const { name, key } = await openVault(device, user.id);
  const file = path.join(folder, databaseNameOf(name));
  if (migrated) return writeFileSync(file, migrated);

  const database = await prepareDatabase(await device.databases.open(databaseNameOf(name), key));
  await database.close();
  migrated = readFileSync(file);
}
