import * as z from "zod";
import type { User } from "./directory";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequest = z.object({ email: emailAddress });

export const codeSignIn = z.object({
  email: emailAddress,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
});

export const passwordSignIn = z.object({
  email: emailAddress,
  password: z.string().min(1).max(200),
});

export type CodeSignIn = z.infer<typeof codeSignIn>;
export type PasswordSignIn = z.infer<typeof passwordSignIn>;

export interface SignedIn {
  token: string;
  user: User;
}

export function domainOf(email: string): string {
  return email.slice(email.lastIndexOf("@") + 1);
}
