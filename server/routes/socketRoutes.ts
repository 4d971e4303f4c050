import type { WebSocket } from "@fastify/websocket";
import { HEARTBEAT_MS, phoneFrame, RefusalError, SIGNED_OUT_CLOSE_CODE } from "@tackline/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { on } from "node:events";
import * as z from "zod";
import type { Context } from "../services/context";
import { answerFrame } from "../services/frameService";
import { authenticate } from "../services/sessionService";
import type { SocketHub } from "../services/socketHub";
import { createCounter, perUser, type Rates } from "./rates";

const socketQuery = z.object({ token: z.string().default("") });

const LONGEST_SILENCE_MS = 3 * HEARTBEAT_MS;
// With more than these waiting, the socket is not read until they are answered.
const WAITING_FRAMES = 16;

function isSignedOut(error: unknown): boolean {
  return error instanceof RefusalError && error.refusal.code === "signedOut";
}

export function socketRoutes(
  app: FastifyInstance,
  context: Context,
  hub: SocketHub,
  rates: Rates,
): void {
  const rate = perUser(rates.requestsPerUser);
  const countFrame = createCounter(app, rate);

  async function checkToken(request: FastifyRequest): Promise<void> {
    request.session = await authenticate(context, socketQuery.parse(request.query).token);
  }

  /** One at a time, so that messages keep the order in which they were sent. */
  async function answerFrames(socket: WebSocket, request: FastifyRequest): Promise<void> {
    const frames = on(socket, "message", { close: ["close"], highWaterMark: WAITING_FRAMES });
    for await (const [data] of frames) {
      await countFrame(request);
      const frame = phoneFrame.parse(JSON.parse(String(data)));
      const answers = await answerFrame(context, request.session.token, frame);
      for (const answer of answers) socket.send(JSON.stringify(answer));
    }
  }

  const onRequest = [checkToken, app.rateLimit(rate)];
  app.get("/ws", { websocket: true, onRequest }, (socket, request) => {
    hub.add(socket, request.session);

    let silence = setTimeout(() => socket.terminate(), LONGEST_SILENCE_MS);
    socket.on("close", () => clearTimeout(silence));
    socket.on("message", () => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), LONGEST_SILENCE_MS);
    });

    answerFrames(socket, request).catch((error: Error) => {
      // Not a parser's own message, which quotes what the user wrote.
      const reason = error instanceof SyntaxError ? "not JSON" : error.message;
      request.log.warn({ reason }, "Closed a socket over a frame that failed");
      socket.close(isSignedOut(error) ? SIGNED_OUT_CLOSE_CODE : undefined);
      socket.resume();
    });
  });
}
