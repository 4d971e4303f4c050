import type { SignedIn } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { authenticate } from "../services/sessionService";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route behind `requireSession`. */
    session: SignedIn;
  }
}

/** Checks the bearer token before any of the body is read. */
export function requireSession(app: FastifyInstance, context: Context): void {
  app.addHook("onRequest", async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /, "") ?? "";
    request.session = await authenticate(context, token);
  });
}
