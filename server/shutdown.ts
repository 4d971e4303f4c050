import type { FastifyInstance } from "fastify";

// Under the ten seconds after which Docker kills a process.
const GRACE_MS = 8000;
const IDLE_CHECK_MS = 100;

/** Requests under way may finish. Whatever outlasts the grace is cut, and its phone tries again. */
async function shutDown(app: FastifyInstance): Promise<void> {
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const grace = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, GRACE_MS);

  await app.close();
  clearInterval(idleCheck);
  clearTimeout(grace);
  app.log.info("Stopped");
}

export function shutDownOnSignal(app: FastifyInstance): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      app.log.info({ signal }, "Stopping");
      stopping ??= shutDown(app);
    });
  }
}
