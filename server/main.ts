import { createSmtpMailer } from "./adapters/mailer";
import { buildApp } from "./app";
import { migrate } from "./database/migrate";
import { readSettings } from "./settings";

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const app = await buildApp({
    databaseUrl: settings.DATABASE_URL,
    logLevel: settings.LOG_LEVEL,
    adapters: { mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM) },
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
