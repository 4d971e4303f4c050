import { existsSync } from "node:fs";
import * as z from "zod";
import { DEFAULT_RATES } from "./routes/rates";

const count = z.coerce.number().int().min(1);

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z.string().regex(/^smtps?:\/\//, "must start with smtp:// or smtps://"),
  MAIL_FROM: z.string().includes("@", "must hold an email address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  REQUESTS_PER_USER: count.default(DEFAULT_RATES.requestsPerUser),
  SIGN_INS_PER_ADDRESS: count.default(DEFAULT_RATES.signInsPerAddress),
  MEDIA_STORE: z.enum(["disk", "s3"]).default("disk"),
  MEDIA_FOLDER: z.string().default("media"),
});

export const objectStoreSettings = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** The environment, filled in from the working folder's `.env` if there is one. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(".env")) process.loadEnvFile();
  return process.env;
}

/** Throws an error that names each setting at fault, and quotes none. */
export function readSettings<T>(schema: z.ZodType<T>, environment: NodeJS.ProcessEnv): T {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const faults = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name}: ${name in given ? message : "is not set"}`;
  });
  throw new Error(["Check these settings (.env.example describes them):", ...faults].join("\n"));
}
