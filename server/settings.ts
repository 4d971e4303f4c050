import * as z from "zod";

const settings = z.object({
  DATABASE_URL: z.string().min(1),
  SMTP_URL: z.string().min(1),
  MAIL_FROM: z.string().min(1),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().default(4000),
  LOG_LEVEL: z.string().default("info"),
});

export type Settings = z.infer<typeof settings>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const { data, error } = settings.safeParse(environment);
  if (error) throw new Error(`Set ${error.issues.map((issue) => issue.path[0]).join(", ")}.`);
  return data;
}
