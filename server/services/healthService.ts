import { isReachable } from "../database/pool";
import type { Context } from "./context";

/** Sync needs only PostgreSQL, so trouble with mail or media takes no process out of service. */
export function isHealthy({ pool }: Context): Promise<boolean> {
  return isReachable(pool);
}
