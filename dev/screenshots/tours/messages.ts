import { fill, setSwitch, shown, tap } from "../../browser/previewPhone";
import { like, type Tour } from "../tour";

export const messages: Tour = {
  role: "foreman",
  async walk(page, { alerts, messages: words }, shoot) {
    await tap(page, "Route 6 overlay", words.title);
    await shoot("messages");
    await tap(page, words.channel);
    await fill(page, { [words.field]: "Thanks @" });
    await shoot("mention");
    await setSwitch(page, "Signal", false);
    await tap(page, "Marisol Vega", words.send);
    await shown(page, words.waiting).waitFor();
    await shoot("thread");
    await tap(page, like(alerts.title));
    await shoot("alerts");
  },
};
