import type { SignedIn } from "@tackline/rules";
import type { Device } from "../types/device";
import { createApi } from "./api";
import { DatabaseClosedError } from "./database";
import { putPeople } from "./directoryService";
import { createEmitter } from "./emitter";
import type { Events } from "./events";
import { restoreLanguage } from "./language";
import { removePasscode } from "./passcodeService";
import { createQueue } from "./queue";
import { openSession, type Account, type Session } from "./session";
import { sealWhatWasLeftOpen } from "./userStorage";

/** One for the whole app: the screens and the background task share it. */
export interface Services {
  device: Device;
  events: Events;
  /** Throws when nobody is signed in. */
  session(): Session;
  /** Opens the session that this phone remembers, if there is one. */
  resume(): Promise<Session | null>;
  begin(signedIn: SignedIn): Promise<Session>;
  /** Forgets the token. The user's database stays, encrypted, for their next sign-in. */
  end(): Promise<void>;
  /** One round of everything, with no screen needed. Resolves to whether all of it worked. */
  syncInBackground(): Promise<boolean>;
}

const ACCOUNT_ITEM = "account";

export function createServices(device: Device): Services {
  const events: Events = createEmitter();
  const inTurn = createQueue();
  let current: Session | null = null;

  async function resume(): Promise<Session | null> {
    if (current) return current;
    const account = await device.keychain.get(ACCOUNT_ITEM);
    if (account) current = await openSession(device, events, JSON.parse(account));
    else await sealWhatWasLeftOpen(device);
    return current;
  }

  async function begin({ user, token }: SignedIn): Promise<Session> {
    const account: Account = { userId: user.id, token };
    await end();
    current = await openSession(device, events, account);
    await putPeople(current.database, [user]);
    await device.keychain.set(ACCOUNT_ITEM, JSON.stringify(account));
    return current;
  }

  function giveUpToken({ token }: Account): void {
    // Without signal the server keeps a token that no phone has any more.
    createApi(device, { token })
      .send("POST", "/auth/logout")
      .catch(() => undefined);
  }

  async function end(): Promise<void> {
    const ending = current;
    const account = await device.keychain.get(ACCOUNT_ITEM);
    await device.keychain.remove(ACCOUNT_ITEM);
    await removePasscode(device.keychain);
    current = null;
    if (account) giveUpToken(JSON.parse(account));
    await Promise.all([ending?.close(), device.notifier.clear(), device.files.clearCache()]);
    await sealWhatWasLeftOpen(device);
  }

  async function syncInBackground(): Promise<boolean> {
    const session = await inTurn(resume);
    if (!session) return true;
    await restoreLanguage(device);
    const isSynced = await session.worker.sync();
    await session.announcer.news.run();
    await session.announcer.receipts.run();
    return isSynced && session.media.uploads.run();
  }

  return {
    device,
    events,
    session() {
      if (!current) throw new DatabaseClosedError();
      return current;
    },
    resume: () => inTurn(resume),
    begin: (signedIn) => inTurn(() => begin(signedIn)),
    end: () => inTurn(end),
    syncInBackground,
  };
}
