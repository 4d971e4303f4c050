import {
  domainOf,
  RefusalError,
  type Invitation,
  type Language,
  type User,
  type UserChange,
} from "@tackline/rules";
import { getCompany } from "../database/companies";
import { inTransaction } from "../database/pool";
import { deleteSessionsOf } from "../database/sessions";
import {
  insertUser,
  isEmailTaken,
  lockUserAndAdmins,
  setLanguage,
  setPasswordHash,
  updateUser,
} from "../database/users";
import type { Context } from "./context";
import { invitationEmail } from "./emails";
import { sendOrRefuse } from "./mailService";
import { hashSecret } from "./secrets";

export async function inviteUser(
  context: Context,
  admin: User,
  invitation: Invitation,
): Promise<User> {
  const { pool } = context;
  const company = await getCompany(pool, admin.companyId);
  if (domainOf(invitation.email) !== company.domain) {
    throw new RefusalError("wrongDomain", { field: "email" });
  }
  if (await isEmailTaken(pool, invitation.email)) {
    throw new RefusalError("alreadyInvited", { field: "email" });
  }

  // The mail goes first: if it fails there is nothing to undo, and no lock waits on SMTP.
  await sendOrRefuse(context, invitationEmail(invitation, admin, company));
  return insertUser(pool, { ...invitation, companyId: company.id });
}

function isActiveAdmin({ role, active }: UserChange): boolean {
  return role === "admin" && active;
}

export function changeUser(
  { pool }: Context,
  admin: User,
  id: string,
  change: UserChange,
): Promise<User> {
  return inTransaction(pool, async (sql) => {
    const locked = await lockUserAndAdmins(sql, admin.companyId, id);
    const user = locked.find((person) => person.id === id);
    if (!user) throw new RefusalError("notFound");

    const others = locked.filter((person) => person !== user);
    if (![change, ...others].some(isActiveAdmin)) throw new RefusalError("lastAdmin");

    // On reactivation too, for a sign-in that was under way as the user was deactivated.
    if (change.active !== user.active) await deleteSessionsOf(sql, id);
    return updateUser(sql, id, change);
  });
}

export async function changePassword(
  { pool }: Context,
  user: User,
  password: string,
): Promise<void> {
  await setPasswordHash(pool, user.id, await hashSecret(password));
}

export async function changeLanguage(
  { pool }: Context,
  user: User,
  language: Language,
): Promise<void> {
  await setLanguage(pool, user.id, language);
}
