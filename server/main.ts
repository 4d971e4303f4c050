import { openDiskStore } from "./adapters/diskStore";
import { createSmtpMailer } from "./adapters/mailer";
import type { MediaStore } from "./adapters/mediaStore";
import { openObjectStore } from "./adapters/objectStore";
import { createSocketPush } from "./adapters/push";
import { buildApp } from "./app";
import { migrate } from "./database/migrate";
import { run } from "./run";
import { loadEnvironment, objectStoreSettings, readSettings, serverSettings } from "./settings";
import { shutDownOnSignal } from "./shutdown";

function openBucket(environment: NodeJS.ProcessEnv): Promise<MediaStore> {
  const settings = readSettings(objectStoreSettings, environment);
  return openObjectStore({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

run(async () => {
  const environment = loadEnvironment();
  const settings = readSettings(serverSettings, environment);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const media =
    settings.MEDIA_STORE === "s3"
      ? await openBucket(environment)
      : await openDiskStore(settings.MEDIA_FOLDER);
  const migrations = await migrate(settings.DATABASE_URL);

  const app = await buildApp({
    databaseUrl: settings.DATABASE_URL,
    logLevel: settings.LOG_LEVEL,
    adapters: { mailer, media, createPushGateway: createSocketPush },
    trustedProxies: settings.TRUSTED_PROXIES,
    rates: {
      requestsPerUser: settings.REQUESTS_PER_USER,
      signInsPerAddress: settings.SIGN_INS_PER_ADDRESS,
    },
  });
  if (migrations.length > 0) app.log.info({ migrations }, "Migrated the database");
  shutDownOnSignal(app);
  await app.listen({ host: settings.HOST, port: settings.PORT });
});
