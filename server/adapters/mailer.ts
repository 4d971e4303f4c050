import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user typed can become markup. */
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Fails as `send` would, without sending. */
  check(): Promise<void>;
}

// Short enough that the phone, which waits 15 s, hears why it failed.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    async check() {
      await transport.verify();
    },
  };
}
