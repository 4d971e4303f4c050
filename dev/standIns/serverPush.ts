import type { AddressedAlert, AlertHandler, PushGateway } from "../../server/adapters/push";

export interface FakeServerPush extends PushGateway {
  sent: AddressedAlert[];
}

/** Stays inside one process, and keeps what it was given. Call `send` to emit an alert on demand. */
export function fakeServerPush(): FakeServerPush {
  const phones = new Set<{ token: string; userId: string }>();
  const handlers: AlertHandler[] = [];
  const sent: AddressedAlert[] = [];

  return {
    sent,
    register(token, userId) {
      const phone = { token, userId };
      phones.add(phone);
      return () => void phones.delete(phone);
    },
    onReceive: (handler) => void handlers.push(handler),
    async send(alerts) {
      sent.push(...alerts);
      for (const { alert, userIds } of alerts) {
        const theirs = [...phones].filter(({ userId }) => userIds.includes(userId));
        const tokens = new Set(theirs.map(({ token }) => token));
        if (tokens.size > 0) handlers.forEach((handler) => handler(alert, tokens));
      }
    },
  };
}
