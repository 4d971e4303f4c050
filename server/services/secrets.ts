import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

// One of OWASP's equal-strength settings for scrypt, chosen for its 16 MB of memory a hash.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;
const NOBODYS_HASH = `:${"00".repeat(KEY_BYTES)}`;

function stretch(secret: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(secret.normalize(), salt, KEY_BYTES, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

/** For what people type: passwords and one-time codes. */
export async function hashSecret(secret: string): Promise<string> {
  const salt = randomBytes(16).toString("hex");
  return `${salt}:${(await stretch(secret, salt)).toString("hex")}`;
}

/** Takes as long without a hash as with one, so that timing does not tell who has an account. */
export async function secretMatches(secret: string, hash: string | null): Promise<boolean> {
  const [salt = "", key = ""] = (hash ?? NOBODYS_HASH).split(":");
  return timingSafeEqual(await stretch(secret, salt), Buffer.from(key, "hex"));
}

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** A token is too random to guess, so a quick hash is enough. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}
