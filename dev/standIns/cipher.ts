import { concatBytes, hexToBytes, randomBytes } from "@noble/hashes/utils.js";
import type { Cipher } from "../../mobile/types/media";

const IV_BYTES = 12;

function keyOf(hex: string): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", new Uint8Array(hexToBytes(hex)), "AES-GCM", false, [
    "encrypt",
    "decrypt",
  ]);
}

/** The same AES-GCM as on a phone, from the Web Crypto of Node and browsers. */
export const webCipher: Cipher = {
  async seal(bytes, key) {
    const iv = new Uint8Array(randomBytes(IV_BYTES));
    return concatBytes(
      iv,
      new Uint8Array(
        await crypto.subtle.encrypt(
          { name: "AES-GCM", iv },
          await keyOf(key),
          new Uint8Array(bytes),
        ),
      ),
    );
  },

  async unseal(bytes, key) {
    return new Uint8Array(
      await crypto.subtle.decrypt(
        { name: "AES-GCM", iv: bytes.slice(0, IV_BYTES) },
        await keyOf(key),
        bytes.slice(IV_BYTES),
      ),
    );
  },
};
