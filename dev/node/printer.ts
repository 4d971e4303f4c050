import type { Printer } from "../../mobile/types/printer";

export interface RecordingPrinter extends Printer {
  /** What reached the share sheet, oldest first. A PDF's text is its HTML. */
  shared: { fileName: string; text: string }[];
}

export function recordingPrinter(): RecordingPrinter {
  const shared: RecordingPrinter["shared"] = [];

  async function record(fileName: string, text: string): Promise<void> {
    shared.push({ fileName, text });
  }

  return { shared, sharePdf: record, shareCsv: record };
}
