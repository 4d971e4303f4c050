import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { Printer } from "../types/printer";

/** The file outlives the share sheet, because Android's mail apps read it only when they send. */
function placeFor(fileName: string): File {
  const folder = new Directory(Paths.cache, "reports");
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  if (file.exists) file.delete();
  return file;
}

export const printer: Printer = {
  async sharePdf(fileName, html, { width, height, margin }) {
    const printed = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads these. Android takes its margins from the page's own @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise print at the phone's text size, and overfill the pages.
      textZoom: 100,
    });
    // expo-print gives its file a random name, which is what the recipient would see.
    const file = placeFor(fileName);
    await new File(printed.uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", dialogTitle: fileName });
  },

  async shareCsv(fileName, text) {
    const file = placeFor(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", dialogTitle: fileName });
  },
};
