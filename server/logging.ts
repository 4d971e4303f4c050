import type { FastifyServerOptions } from "fastify";

/** One JSON object a line, on standard output. Nothing that could hold a secret gets in. */
export function loggerOptions(level: string): FastifyServerOptions["logger"] {
  return {
    level,
    serializers: {
      // The query string holds the socket's token.
      req: ({ method, url, ip }) => ({ method, url: url.split("?")[0], ip }),
      // Libraries hang whole rows, packets and addresses with passwords on their errors.
      err: ({ name, message, code, stack = "" }) => ({ type: name, message, code, stack }),
    },
    // The socket plugin logs the whole address of a socket that is opened on the wrong route.
    redact: ["path"],
  };
}
