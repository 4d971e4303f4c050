import { codeRequest, codeSignIn, passwordSignIn } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { sendCode, signInWithCode, signInWithPassword } from "../services/signInService";

export function signInRoutes(app: FastifyInstance, context: Context): void {
  app.post("/auth/code", async (request) => {
    await sendCode(context, codeRequest.parse(request.body).email);
    return {};
  });
  app.post("/auth/verify", (request) => signInWithCode(context, codeSignIn.parse(request.body)));
  app.post("/auth/login", (request) =>
    signInWithPassword(context, passwordSignIn.parse(request.body)),
  );
}
