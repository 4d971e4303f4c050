import type { Keychain } from "../../mobile/types/device";

/** Over `localStorage` in the preview, and over a plain object in Node. */
export function fakeKeychain(items: Record<string, string>): Keychain {
  return {
    get: async (name) => items[name] ?? null,
    async set(name, value) {
      if (!/^[\w.-]+$/.test(name)) throw new Error(`Secure storage would refuse the name ${name}`);
      items[name] = value;
    },
    async remove(name) {
      delete items[name];
    },
  };
}
