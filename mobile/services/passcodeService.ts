import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Keychain } from "../types/device";

export interface LockSettings {
  triesLeft: number;
  usesBiometrics: boolean;
}

interface StoredPasscode extends LockSettings {
  salt: string;
  hash: string;
}

const ITEM = "passcode";
const SALT_BYTES = 16;
export const PASSCODE_TRIES = 5;

// No amount of stretching protects six digits. Secure storage and the five tries do that.
function hashOf(passcode: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + passcode)));
}

async function read(keychain: Keychain): Promise<StoredPasscode | null> {
  return JSON.parse((await keychain.get(ITEM)) ?? "null");
}

async function update(keychain: Keychain, changes: Partial<StoredPasscode>): Promise<void> {
  await keychain.set(
    ITEM,
    JSON.stringify({ usesBiometrics: false, ...(await read(keychain)), ...changes }),
  );
}

/** Null until a passcode is set. */
export async function getLockSettings(keychain: Keychain): Promise<LockSettings | null> {
  const stored = await read(keychain);
  return stored && { triesLeft: stored.triesLeft, usesBiometrics: stored.usesBiometrics };
}

export function setPasscode(keychain: Keychain, passcode: string): Promise<void> {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  return update(keychain, { salt, hash: hashOf(passcode, salt), triesLeft: PASSCODE_TRIES });
}

export function setUsesBiometrics(keychain: Keychain, usesBiometrics: boolean): Promise<void> {
  return update(keychain, { usesBiometrics });
}

export function restoreTries(keychain: Keychain): Promise<void> {
  return update(keychain, { triesLeft: PASSCODE_TRIES });
}

/** The try is spent before it is checked, so that killing the app wins none back. */
export async function checkPasscode(keychain: Keychain, passcode: string): Promise<boolean> {
  const stored = await read(keychain);
  if (!stored || stored.triesLeft === 0) return false;

  await update(keychain, { triesLeft: stored.triesLeft - 1 });
  if (hashOf(passcode, stored.salt) !== stored.hash) return false;
  await restoreTries(keychain);
  return true;
}

export function removePasscode(keychain: Keychain): Promise<void> {
  return keychain.remove(ITEM);
}
