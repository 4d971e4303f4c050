import { GZIPPED_JSON } from "@tackline/rules";
import type { FastifyInstance } from "fastify";

/** Gives a phone's compressed body the usual headers, so that the usual unzipping and limits apply. */
export function acceptGzippedBodies(app: FastifyInstance): void {
  app.addHook("onRequest", async ({ raw: { headers } }) => {
    if (headers["content-type"] !== GZIPPED_JSON) return;
    headers["content-type"] = "application/json";
    headers["content-encoding"] = "gzip";
  });
}
