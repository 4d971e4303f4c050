import type { Mail, Mailer } from "../../server/adapters/mailer";

export function fakeMailer(onMail: (mail: Mail) => void): Mailer {
  return { send: async (mail) => onMail(mail), check: async () => undefined };
}
