import staticFiles from "@fastify/static";
import Fastify from "fastify";
import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { EXPO_CLI, UNATTENDED_EXPO } from "../expoCli";

export interface ServedPreview {
  url: string;
  close(): Promise<void>;
}

const PROJECT = path.join(__dirname, "..");

/** Builds the browser preview and serves it on loopback. */
export async function servePreview(): Promise<ServedPreview> {
  await mkdir(path.join(PROJECT, "dist"), { recursive: true });
  const root = await mkdtemp(path.join(PROJECT, "dist", "preview-"));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, "export", "--platform", "web", "--no-minify", "--output-dir", root],
    {
      cwd: PROJECT,
      env: {
        ...process.env,
        NODE_ENV: "production",
        ...UNATTENDED_EXPO,
      },
    },
  );

  const server = Fastify({ forceCloseConnections: true });
  await server.register(staticFiles, { root });
  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    async close() {
      await server.close();
      await rm(root, { recursive: true });
    },
  };
}
