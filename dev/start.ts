import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";
import { EXPO_CLI, UNATTENDED_EXPO } from "./expoCli";
import { SAMPLE_PASSWORD, samplePeople } from "./sampleJob/people";
import { buildSampleServer } from "./sampleJob/server";

const SERVER_PORT = Number(process.env.PORT ?? 4000);
const METRO_PORT = SERVER_PORT + 1;
const PREVIEW_PORT = SERVER_PORT + 2;

/** This computer's address on the network, to let a phone connect. */
const lanHost = process.env.TACKLINE_LAN_HOST;
const host = lanHost ?? "localhost";

function startExpo(project: string, options: string[]): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI, "start", ...options], {
    cwd: path.join(__dirname, "..", project),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      ...UNATTENDED_EXPO,
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      TACKLINE_SERVER_URL: `http://${host}:${SERVER_PORT}`,
      EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
    },
  });
  child.on("exit", (code) => process.exit(code));
  process.on("exit", () => child.kill());
  return child;
}

function printWelcome(): void {
  const logins = samplePeople.map(({ role, email }) => `    ${role.padEnd(8)} ${email}`);
  console.log(`
  Tackline is running.

    Browser preview   http://localhost:${PREVIEW_PORT}   (each browser profile is one phone)
    Server            http://${host}:${SERVER_PORT}
    Metro for phones  http://${host}:${METRO_PORT}

  Test logins, all with the password "${SAMPLE_PASSWORD}". Emailed codes are printed here.

${logins.join("\n")}
`);
}

async function main(): Promise<void> {
  const server = await buildSampleServer(
    process.env.TACKLINE_DEV_DATABASE ?? "tackline_dev",
    (mail) => console.log(`\nEmail to ${mail.to}: ${mail.subject}\n${mail.text}\n`),
  );
  await server.listen({ host: lanHost ? "0.0.0.0" : "localhost", port: SERVER_PORT });

  startExpo("mobile", [
    "--dev-client",
    "--port",
    String(METRO_PORT),
    lanHost ? "--lan" : "--localhost",
  ]);
  startExpo("dev", ["--web", "--port", String(PREVIEW_PORT), "--localhost"]);
  process.on("SIGINT", () => process.exit());
  process.on("SIGTERM", () => process.exit());
  printWelcome();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
