import type { WebSocket } from "@fastify/websocket";
import { HEARTBEAT_MS, phoneFrame } from "@tackline/rules";
import type { FastifyInstance, FastifyRequest } from "fastify";
import * as z from "zod";
import type { Context } from "../services/context";
import { authenticate } from "../services/sessionService";
import { sendFrame, type SocketHub } from "../services/socketHub";

const socketQuery = z.object({ token: z.string().default("") });

const LONGEST_SILENCE_MS = 3 * HEARTBEAT_MS;

async function handleFrame(socket: WebSocket, text: string): Promise<void> {
  const frame = phoneFrame.parse(JSON.parse(text));
  if (frame.type === "ping") sendFrame(socket, { type: "pong" });
}

export function socketRoutes(app: FastifyInstance, context: Context, hub: SocketHub): void {
  async function onRequest(request: FastifyRequest): Promise<void> {
    request.session = await authenticate(context, socketQuery.parse(request.query).token);
  }

  app.get("/ws", { websocket: true, onRequest }, (socket, request) => {
    hub.add(socket, request.session);
    let silence = setTimeout(() => socket.terminate(), LONGEST_SILENCE_MS);

    socket.on("close", () => clearTimeout(silence));
    socket.on("message", (data) => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), LONGEST_SILENCE_MS);
      handleFrame(socket, data.toString()).catch((error: Error) => {
        request.log.warn({ reason: error.name }, "Closed a socket over a frame that failed");
        socket.close();
      });
    });
  });
}
