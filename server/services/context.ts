import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import type { Mailer } from "../adapters/mailer";

/** What an entry point hands in. */
export interface Adapters {
  mailer: Mailer;
}

/** What every service works with. */
export interface Context extends Adapters {
  pool: Pool;
  log: FastifyBaseLogger;
}
