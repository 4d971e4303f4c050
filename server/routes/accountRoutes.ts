import { languageChange, passwordChange } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { endSession } from "../services/sessionService";
import { changeLanguage, changePassword } from "../services/userService";
import { createCounter, perUser } from "./rates";

// Few, because hashing a password is slow on purpose.
const PASSWORDS_PER_MINUTE = 10;

export function accountRoutes(app: FastifyInstance, context: Context): void {
  const countPassword = createCounter(app, perUser(PASSWORDS_PER_MINUTE));

  app.post("/auth/logout", async (request) => {
    await endSession(context, request.session);
    return {};
  });
  app.put("/me/password", { onRequest: countPassword }, async ({ session, body }) => {
    await changePassword(context, session.user, passwordChange.parse(body).password);
    return {};
  });
  app.put("/me/language", async ({ session, body }) => {
    await changeLanguage(context, session.user, languageChange.parse(body).language);
    return {};
  });
}
