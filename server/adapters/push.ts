import type { Alert } from "@tackline/rules";
import { inBatches, type EventBus } from "../database/events";

export interface AddressedAlert {
  alert: Alert;
  userIds: string[];
}

export type AlertHandler = (alert: Alert, tokens: Set<string>) => void;

/** The server's end of the phone's `PushGateway`. */
export interface PushGateway {
  /** Takes a user's alerts for the phone that holds `token`, until the result is called. */
  register(token: string, userId: string): () => void;
  /** Hears each alert for phones that registered with this process, with their tokens. */
  onReceive(handler: AlertHandler): void;
  send(alerts: AddressedAlert[]): Promise<void>;
}

/** Carries an alert to whichever processes hold its recipients' sockets. */
export function createSocketPush(events: EventBus): PushGateway {
  const phones = new Set<{ token: string; userId: string }>();

  function tokensOf(userIds: Set<string>): Set<string> {
    const theirs = [...phones].filter(({ userId }) => userIds.has(userId));
    return new Set(theirs.map(({ token }) => token));
  }

  return {
    register(token, userId) {
      const phone = { token, userId };
      phones.add(phone);
      return () => void phones.delete(phone);
    },
    onReceive(handler) {
      events.subscribe((event) => {
        if (event.type !== "alert") return;
        const tokens = tokensOf(new Set(event.userIds));
        if (tokens.size > 0) handler(event.alert, tokens);
      });
    },
    send: (alerts) =>
      events.publish(
        alerts.flatMap(({ alert, userIds }) =>
          inBatches(userIds).map((batch) => ({ type: "alert", alert, userIds: batch })),
        ),
      ),
  };
}
