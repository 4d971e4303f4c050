import type { Printer } from "../../mobile/types/printer";

function addressOf(text: string, type: string): string {
  return URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
}

/** A browser has no share sheet. The report opens in a tab that can be printed, and the CSV downloads. */
export const browserPrinter: Printer = {
  async sharePdf(_fileName, html) {
    window.open(addressOf(html, "text/html"));
  },

  async shareCsv(fileName, text) {
    const link = document.createElement("a");
    link.href = addressOf(text, "text/csv");
    link.download = fileName;
    link.click();
  },
};
