import type { Browser, Page } from "playwright-core";
import type en from "../../../mobile/locales/en.json";
import { fill, openPreviewPhone, setSwitch, shown, signIn, tap } from "../../browser/previewPhone";
import { SAMPLE_PASSWORD, sampleCompany } from "../../sampleJob/people";
import type { Tour } from "../tour";

async function secondPhone(first: Page, role: Tour["role"], words: typeof en): Promise<Page> {
  const { serverUrl, locale } = await first.evaluate(() => ({
    serverUrl: localStorage.serverUrl,
    locale: navigator.language,
  }));
  const page = await openPreviewPhone(
    first.context().browser() as Browser,
    { previewUrl: new URL(first.url()).origin, serverUrl },
    { locale },
  );
  await signIn(page, `${role}@${sampleCompany.domain}`, SAMPLE_PASSWORD, words);
  return page;
}

export const conflict: Tour = {
  role: "crew",
  async walk(page, words, shoot) {
    const { notes, outbox, sync } = words;
    const text = "Truck 18";

    async function write(phone: Page, opener: string | RegExp, written: string): Promise<void> {
      await tap(phone, opener);
      await fill(phone, { [notes.text]: written });
      await tap(phone, notes.save);
      await shown(phone, notes.new).waitFor();
    }

    await tap(page, "Airport Road widening", notes.title);
    await write(page, notes.new, text);
    const foreman = await secondPhone(page, "foreman", words);
    await setSwitch(page, "Signal", false);
    await write(page, text, `${text}: 285 °F`);
    await tap(foreman, "Airport Road widening", notes.title);
    await write(foreman, text, `${text}: load rejected`);
    await setSwitch(page, "Signal", true);

    await shown(page, `${text}: load rejected`).waitFor();
    await foreman.context().close();
    await tap(page, words.common.back);
    await shoot("needs-a-look");
    await tap(page, outbox.attention);
    await shoot("outbox");
    await tap(page, sync.state.conflict);
    await shoot("conflict");
  },
};
