import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import type { Mailer } from "../adapters/mailer";
import type { MediaStore } from "../adapters/mediaStore";
import type { PushGateway } from "../adapters/push";

/** What every service works with. */
export interface Context {
  pool: Pool;
  mailer: Mailer;
  media: MediaStore;
  pushGateway: PushGateway;
  log: FastifyBaseLogger;
}
