import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { Cipher } from "../types/media";

export const cipher: Cipher = {
  async seal(bytes, key) {
    const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, "hex"));
    return sealed.combined();
  },

  async unseal(bytes, key) {
    return aesDecryptAsync(
      AESSealedData.fromCombined(bytes),
      await AESEncryptionKey.import(key, "hex"),
    );
  },
};
