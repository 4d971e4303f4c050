import {
  CODE_LENGTH,
  domainOf,
  RefusalError,
  type CodeSignIn,
  type PasswordSignIn,
  type SignedIn,
  type User,
} from "@tackline/rules";
import { randomInt } from "node:crypto";
import { findCompanyByDomain } from "../database/companies";
import { clearAttempts, countAttempt, type AttemptKind } from "../database/signInAttempts";
import { redeemCode, replaceCode, spendCodeTry } from "../database/signInCodes";
import { findActiveUser, getPasswordHash } from "../database/users";
import type { Context } from "./context";
import { codeEmail } from "./emails";
import { sendOrRefuse } from "./mailService";
import { hashSecret, secretMatches } from "./secrets";
import { startSession } from "./sessionService";

const ALLOWANCES: Record<AttemptKind, { count: number; minutes: number }> = {
  send: { count: 5, minutes: 15 },
  code: { count: 15, minutes: 60 },
  password: { count: 10, minutes: 15 },
};

/** Counts the attempt before anything is checked, so that parallel guesses all count. */
async function admitAttempt(
  { pool }: Context,
  email: string,
  kind: AttemptKind,
): Promise<User | undefined> {
  if (!(await findCompanyByDomain(pool, domainOf(email)))) throw new RefusalError("noCompany");

  const { count, minutes } = ALLOWANCES[kind];
  if ((await countAttempt(pool, email, kind, minutes)) > count)
    throw new RefusalError("tooManyTries");
  return findActiveUser(pool, email);
}

async function welcome(context: Context, user: User): Promise<SignedIn> {
  await clearAttempts(context.pool, user.email);
  return startSession(context, user);
}

export async function sendCode(context: Context, email: string): Promise<void> {
  const user = await admitAttempt(context, email, "send");
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const codeHash = await hashSecret(code);
  if (user) await replaceCode(context.pool, user.id, codeHash);
  await sendOrRefuse(context, user ? codeEmail(user, code) : null);
}

export async function signInWithCode(
  context: Context,
  { email, code }: CodeSignIn,
): Promise<SignedIn> {
  const user = await admitAttempt(context, email, "code");
  const codeHash = user ? await spendCodeTry(context.pool, user.id) : null;
  const isRight = await secretMatches(code, codeHash);
  if (!isRight || !user || !codeHash || !(await redeemCode(context.pool, user.id, codeHash))) {
    throw new RefusalError("wrongCode");
  }
  return welcome(context, user);
}

export async function signInWithPassword(
  context: Context,
  { email, password }: PasswordSignIn,
): Promise<SignedIn> {
  const user = await admitAttempt(context, email, "password");
  const isRight = await secretMatches(
    password,
    user ? await getPasswordHash(context.pool, user.id) : null,
  );
  if (!isRight || !user) throw new RefusalError("wrongPassword");
  return welcome(context, user);
}
