import type { WebSocket } from "@fastify/websocket";
import { SIGNED_OUT_CLOSE_CODE, type ServerFrame, type SignedIn, type User } from "@tackline/rules";
import { listenForEvents, type ServerEvent } from "../database/events";
import { filterValidSessions } from "../database/sessions";
import type { Context } from "./context";
import { hashToken } from "./secrets";

interface Connection {
  socket: WebSocket;
  user: User;
  tokenHash: string;
}

/** The sockets of this process. Events reach them from every process, through PostgreSQL. */
export interface SocketHub {
  add(socket: WebSocket, session: SignedIn): void;
  close(): Promise<void>;
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

export async function startSocketHub(
  { pool, log }: Context,
  databaseUrl: string,
): Promise<SocketHub> {
  const byUserId = new Map<string, Set<Connection>>();

  function everyone(): Connection[] {
    return [...byUserId.values()].flatMap((connections) => [...connections]);
  }

  async function checkAgain(connections: Connection[]): Promise<void> {
    if (connections.length === 0) return;
    const valid = await filterValidSessions(
      pool,
      connections.map(({ tokenHash }) => tokenHash),
    ).catch(() => null);
    for (const { socket, tokenHash } of connections) {
      // Unchecked, a socket is closed plainly, and the phone is checked as it connects again.
      if (!valid) socket.close();
      else if (valid.has(tokenHash)) sendFrame(socket, { type: "nudge" });
      else socket.close(SIGNED_OUT_CLOSE_CODE);
    }
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === "access") {
      void checkAgain(everyone().filter(({ user }) => user.companyId === event.companyId));
      return;
    }
    for (const userId of event.userIds) {
      byUserId.get(userId)?.forEach(({ socket }) => sendFrame(socket, event.frame));
    }
  }

  function add(socket: WebSocket, { user, token }: SignedIn): void {
    const connection = { socket, user, tokenHash: hashToken(token) };
    const connections = byUserId.get(user.id) ?? new Set();
    byUserId.set(user.id, connections.add(connection));
    socket.on("close", () => {
      connections.delete(connection);
      if (connections.size === 0) byUserId.delete(user.id);
    });
  }

  const close = await listenForEvents(databaseUrl, {
    onEvent: handleEvent,
    onConnect: () => void checkAgain(everyone()),
    onError: (error) => log.warn({ err: error }, "Lost PostgreSQL's notifications"),
  });
  return { add, close };
}
