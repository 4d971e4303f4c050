import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import type { SocketHub } from "../services/socketHub";
import { accountRoutes } from "./accountRoutes";
import { adminRoutes } from "./adminRoutes";
import { alertRoutes } from "./alertRoutes";
import { healthRoutes } from "./healthRoutes";
import { mediaRoutes } from "./mediaRoutes";
import { memberRoutes } from "./memberRoutes";
import { perAddress, perUser, type Rates } from "./rates";
import { requireSession } from "./session";
import { signInRoutes } from "./signInRoutes";
import { socketRoutes } from "./socketRoutes";
import { syncRoutes } from "./syncRoutes";

export async function addRoutes(
  app: FastifyInstance,
  context: Context,
  hub: SocketHub,
  rates: Rates,
): Promise<void> {
  healthRoutes(app, context);
  socketRoutes(app, context, hub, rates);

  await app.register(async (signingIn) => {
    signingIn.addHook("onRequest", app.rateLimit(perAddress(rates.signInsPerAddress)));
    signInRoutes(signingIn, context);
  });

  await app.register(async (signedIn) => {
    requireSession(signedIn, context);
    signedIn.addHook("onRequest", app.rateLimit(perUser(rates.requestsPerUser)));
    accountRoutes(signedIn, context);
    syncRoutes(signedIn, context);
    mediaRoutes(signedIn, context);
    alertRoutes(signedIn, context);
    memberRoutes(signedIn, context);
    await signedIn.register(async (admins) => adminRoutes(admins, context));
  });
}
