import type { CreateRateLimitOptions } from "@fastify/rate-limit";
import { RefusalError } from "@tackline/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";

/** Each is for one minute, and for one server process. */
export interface Rates {
  /** A crew shares its hotspot's address, so whoever is signed in is counted alone. */
  requestsPerUser: number;
  signInsPerAddress: number;
}

export const DEFAULT_RATES: Rates = { requestsPerUser: 6000, signInsPerAddress: 600 };

const MINUTE_MS = 60_000;

export function perAddress(max: number): CreateRateLimitOptions {
  return { max, timeWindow: MINUTE_MS };
}

export function perUser(max: number): CreateRateLimitOptions {
  return { max, timeWindow: MINUTE_MS, keyGenerator: (request) => request.session.user.id };
}

/** A limit on top of a request's own. Each call counts one, and throws once there are too many. */
export function createCounter(
  app: FastifyInstance,
  rate: CreateRateLimitOptions,
): (request: FastifyRequest) => Promise<void> {
  const count = app.createRateLimit(rate);
  return async (request) => {
    const counted = await count(request);
    if (!counted.isAllowed && counted.isExceeded) throw new RefusalError("tooManyTries");
  };
}
