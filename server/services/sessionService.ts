import { RefusalError, type SignedIn, type User } from "@tackline/rules";
import { publish } from "../database/events";
import { deleteSession, findSessionUser, insertSession } from "../database/sessions";
import type { Context } from "./context";
import { hashToken, newToken } from "./secrets";

export async function startSession({ pool }: Context, user: User): Promise<SignedIn> {
  const token = newToken();
  await insertSession(pool, hashToken(token), user.id);
  return { token, user };
}

export async function authenticate({ pool }: Context, token: string): Promise<SignedIn> {
  const user = await findSessionUser(pool, hashToken(token));
  if (!user) throw new RefusalError("signedOut");
  return { token, user };
}

export async function endSession({ pool }: Context, { token, user }: SignedIn): Promise<void> {
  await deleteSession(pool, hashToken(token));
  await publish(pool, [{ type: "access", companyId: user.companyId }]);
}
