import { once } from "node:events";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { migrate } from "../../server/database/migrate";
import { startServer } from "./server";

async function main() {
  const template = `tackline_test_${process.pid}`;
  await migrate(await ensureDatabase(template));
  const server = await startServer({ template });
  process.send({
    TEST_TEMPLATE: template,
    TEST_SERVER_URL: server.url,
    TEST_DATABASE_URL: server.databaseUrl,
  });

  await Promise.race([once(process, "disconnect"), once(process, "SIGINT")]);
  await server.close();
  await dropDatabase(template);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
