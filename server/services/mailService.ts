import { RefusalError } from "@tackline/rules";
import type { Mail } from "../adapters/mailer";
import type { Context } from "./context";

/** With no mail to send it still tries the mail server, so that both cases answer alike. */
export async function sendOrRefuse({ mailer, log }: Context, mail: Mail | null): Promise<void> {
  try {
    await (mail ? mailer.send(mail) : mailer.check());
  } catch (error) {
    log.error({ err: error }, "The SMTP server did not take the mail");
    throw new RefusalError("mailFailed");
  }
}
