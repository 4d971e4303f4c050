import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import type { Device } from "../types/device";

/** One user's storage on this phone: its name, and the key that it is encrypted with. */
export interface Vault {
  name: string;
  key: string;
  /** An earlier database of this user is still here, but the phone has lost its key. */
  replacesUnreadable: boolean;
}

const KEY_BYTES = 32;

export function databaseNameOf(vaultName: string): string {
  return `${vaultName}.db`;
}

/** A database whose key is gone is never overwritten: a new one with the next number goes beside it. */
export async function openVault({ databases, keychain }: Device, userId: string): Promise<Vault> {
  const nameOf = (number: number): string => `${userId}-${number}`;
  let count = 0;
  while (await databases.exists(databaseNameOf(nameOf(count + 1)))) count += 1;

  const storedKey = count > 0 ? await keychain.get(`key.${nameOf(count)}`) : null;
  if (storedKey) return { name: nameOf(count), key: storedKey, replacesUnreadable: false };

  const name = nameOf(count + 1);
  const key = bytesToHex(randomBytes(KEY_BYTES));
  await keychain.set(`key.${name}`, key);
  return { name, key, replacesUnreadable: count > 0 };
}
