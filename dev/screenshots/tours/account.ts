import { fill, PASSCODE, setSwitch, shown, tap } from "../../browser/previewPhone";
import type { Tour } from "../tour";

export const account: Tour = {
  role: "admin",
  async walk(page, { common, admin, error, members, settings, password, signIn }, shoot) {
    await tap(page, common.menu, admin.title);
    await shoot("admin-projects");
    await tap(page, "Route 6 overlay");
    await shoot("project-form");
    await tap(page, members.title);
    await shoot("members");
    await tap(page, common.back, common.back, admin.list.people);
    await shoot("admin-people");
    await tap(page, "Dale Hutchins");
    await shoot("person");
    await tap(page, common.back, admin.invite);
    await shoot("invite");

    await tap(page, common.menu, settings.title);
    await shoot("settings");
    await tap(page, settings.language);
    await shoot("language");
    await tap(page, common.cancel, password.title);
    await setSwitch(page, "Signal", false);
    await shoot("password");
    await setSwitch(page, "Signal", true);
    await tap(page, common.back, settings.changePin, ...PASSCODE);
    await shoot("choose-pin-code");
    await tap(page, common.back, "Dev", "Be away for 6 minutes", "Dev", ..."999999");
    await shoot("unlock");

    await tap(page, ...PASSCODE, settings.signOut);
    await shown(page, settings.signOutTitle).waitFor();
    await tap(page, settings.signOut);
    await shoot("sign-in");
    await fill(page, { [signIn.email]: "sam@elsewhere.test" });
    await tap(page, signIn.sendCode);
    await shoot("sign-in-refused");

    await page.evaluate(() => localStorage.setItem("account", "unreadable"));
    await page.reload();
    await shown(page, error.storage).waitFor();
    await shoot("storage-error");
  },
};
