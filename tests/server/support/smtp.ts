import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { afterThisTest } from "../../support/cleanUp";

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startSmtp() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const close = () => new Promise((resolve) => listener.close(resolve));
  afterThisTest(close);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, mails, close };
}
