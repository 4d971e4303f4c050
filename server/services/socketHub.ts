import type { WebSocket } from "@fastify/websocket";
import { SIGNED_OUT_CLOSE_CODE, type ServerFrame, type SignedIn } from "@tackline/rules";
import type { EventBus, ServerEvent } from "../database/events";
import { findAddressedMessages } from "../database/messages";
import { findSessionUsers } from "../database/sessions";
import type { Context } from "./context";
import { createNudger, type Nudger } from "./nudgeService";
import { hashToken } from "./secrets";

interface Connection extends SignedIn {
  socket: WebSocket;
  tokenHash: string;
  nudger: Nudger;
}

/** The sockets of this process. Events reach them from every process, through PostgreSQL. */
export interface SocketHub {
  add(socket: WebSocket, session: SignedIn): void;
}

function broadcast(connections: Connection[], frame: ServerFrame): void {
  const text = JSON.stringify(frame);
  for (const { socket } of connections) socket.send(text);
}

export function createSocketHub(context: Context, events: EventBus): SocketHub {
  const { pool, pushGateway, log } = context;
  const open = new Set<Connection>();
  let earlierMessages = Promise.resolve();

  function connectionsOf(userIds: string[]): Connection[] {
    const wanted = new Set(userIds);
    return [...open].filter(({ user }) => wanted.has(user.id));
  }

  async function closeSignedOut(connections: Connection[]): Promise<void> {
    if (connections.length === 0) return;
    const tokenHashes = connections.map(({ tokenHash }) => tokenHash);
    const valid = await findSessionUsers(pool, tokenHashes).catch(() => null);
    for (const { socket, tokenHash } of connections) {
      // Unchecked, a socket is closed plainly, and the phone is checked as it connects again.
      if (!valid) socket.close();
      else if (!valid.has(tokenHash)) socket.close(SIGNED_OUT_CLOSE_CODE);
    }
  }

  async function checkAndNudge(connections: Connection[]): Promise<void> {
    await closeSignedOut(connections);
    for (const { nudger } of connections) nudger.startOver();
  }

  async function deliverMessages(ids: string[]): Promise<void> {
    if (open.size === 0) return;
    try {
      for (const { message, userIds } of await findAddressedMessages(pool, ids)) {
        broadcast(connectionsOf(userIds), { type: "message.new", message });
      }
    } catch (error) {
      log.warn({ err: error }, "Left new messages for phones to pull");
    }
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === "nudge") {
      for (const { nudger } of connectionsOf(event.userIds)) nudger.offer();
    } else if (event.type === "messages") {
      earlierMessages = earlierMessages.then(() => deliverMessages(event.ids));
    } else if (event.type === "access") {
      void checkAndNudge([...open].filter(({ user }) => user.companyId === event.companyId));
    } else if (event.type === "reconnected") {
      void checkAndNudge([...open]);
    }
  }

  function add(socket: WebSocket, session: SignedIn): void {
    const nudger = createNudger(context, session.token, (text) => socket.send(text));
    const connection = { socket, nudger, tokenHash: hashToken(session.token), ...session };
    const unregister = pushGateway.register(session.token, session.user.id);
    open.add(connection);
    socket.on("close", () => {
      open.delete(connection);
      unregister();
    });
    // The session may have ended during the handshake, when no event could reach this socket.
    void closeSignedOut([connection]);
  }

  events.subscribe(handleEvent);
  pushGateway.onReceive((alert, tokens) => {
    const registered = [...open].filter(({ token }) => tokens.has(token));
    broadcast(registered, { type: "alert.new", alert });
  });
  return { add };
}
