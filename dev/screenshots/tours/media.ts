import path from "node:path";
import { fill, pickFile, setSwitch, shown, tap } from "../../browser/previewPhone";
import { like, type Tour } from "../tour";

export const media: Tour = {
  role: "foreman",
  async walk(page, { common, pin, camera, photos, notes, voice, documents, outbox }, shoot) {
    await tap(page, "Route 6 overlay", common.menu, photos.title);
    await shoot("gallery");
    await tap(page, like(photos.takenAt));
    await shoot("photo");
    await tap(page, common.back, common.back, pin.type.photo);
    await shoot("camera");
    await pickFile(page, camera.library, path.join(__dirname, "../../sampleJob/files/lane.jpg"));
    await shown(page, camera.savePin).waitFor();
    await shoot("capture");
    await tap(page, camera.toPin);
    await shoot("choose-pin");
    await tap(page, common.cancel, camera.toNote, notes.new, voice.dictate, voice.stopDictating);
    await shoot("note-editor");
    await tap(page, notes.save, documents.title, "Sheet 3, plan view", documents.keep);
    await page.waitForTimeout(1500);
    await shoot("document");

    await setSwitch(page, "Signal", false);
    if (!(await shown(page, documents.upload).isVisible())) await tap(page, common.back);
    await pickFile(page, documents.upload, path.join(__dirname, "../../sampleJob/files/plan.pdf"));
    await shown(page, common.save).waitFor();
    await tap(page, "Plans");
    await shoot("document-form");
    await tap(page, common.save);
    await shoot("documents");

    await tap(page, common.back, notes.title, voice.hold);
    await page.waitForTimeout(1500);
    await shoot("recording");
    await tap(page, like(voice.stop));
    await shoot("notes");
    await tap(page, / · 0:0\d$/);
    await fill(page, { [notes.text]: "Roller down for ten minutes" });
    await shoot("voice-note");
    await tap(page, notes.save);
    await shown(page, notes.new).waitFor();
    await tap(page, common.menu, outbox.title);
    await shoot("outbox-waiting");
  },
};
