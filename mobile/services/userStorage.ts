import type { Device, Keychain } from "../types/device";
import { prepareDatabase, type Database } from "./database";
import { removeUnkeptDocuments } from "./downloadCleanup";
import { mediaFolderOf, type MediaFolder } from "./mediaFolder";
import { sealFolder, unsealFolder } from "./sealService";
import { databaseNameOf, openVault, type Vault } from "./vaultService";

/** One user's database and files on this phone. */
export interface UserStorage {
  userId: string;
  vault: Vault;
  database: Database;
  folder: MediaFolder;
}

/** Lists the users whose files may be lying unencrypted. */
const UNSEALED_ITEM = "unsealed";

async function listUnsealed(keychain: Keychain): Promise<string[]> {
  return JSON.parse((await keychain.get(UNSEALED_ITEM)) ?? "[]");
}

async function setUnsealed(keychain: Keychain, userId: string, isUnsealed: boolean): Promise<void> {
  const listed = await listUnsealed(keychain);
  if (listed.includes(userId) === isUnsealed) return;
  const userIds = isUnsealed ? [...listed, userId] : listed.filter((id) => id !== userId);
  await keychain.set(UNSEALED_ITEM, JSON.stringify(userIds));
}

async function openAsItIs(device: Device, userId: string): Promise<UserStorage> {
  const vault = await openVault(device, userId);
  const connection = await device.databases.open(databaseNameOf(vault.name), vault.key);
  const database = await prepareDatabase(connection);
  return { userId, vault, database, folder: mediaFolderOf(device, vault.name) };
}

export async function openStorage(device: Device, userId: string): Promise<UserStorage> {
  const storage = await openAsItIs(device, userId);
  try {
    await setUnsealed(device.keychain, userId, true);
    await unsealFolder(storage.folder, device.cipher, storage.vault.key);
    await removeUnkeptDocuments(storage.database, storage.folder);
    return storage;
  } catch (error) {
    await storage.database.close();
    throw error;
  }
}

export async function closeStorage(
  device: Device,
  storage: UserStorage,
  now: number,
): Promise<void> {
  await sealFolder(storage, device.cipher, now).finally(storage.database.close);
  await setUnsealed(device.keychain, storage.userId, false);
}

/** Finishes what an app that died while signing in or out left undone. Nobody may be signed in. */
export async function sealWhatWasLeftOpen(device: Device): Promise<void> {
  for (const userId of await listUnsealed(device.keychain)) {
    try {
      await closeStorage(device, await openAsItIs(device, userId), device.clock.now());
    } catch {
      // A full disk must not keep anyone from signing in. The next start tries again.
    }
  }
}
