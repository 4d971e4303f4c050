import { filetypemime } from "magic-bytes.js";
import { documentMimes } from "./records/document";

export const SNIFF_BYTES = 1024;

/** What a file is, by its first bytes. Null for anything that Tackline does not store. */
export function sniffMime(firstBytes: Uint8Array): string | null {
  const head = String.fromCharCode(...firstBytes.subarray(0, SNIFF_BYTES));
  const image = filetypemime(firstBytes).map((mime) => mime.replace("heif", "heic"));
  const known = documentMimes.find((mime) => image.includes(mime));
  if (known) return known;

  // Scanners put bytes before a PDF's header, and each recorder brands its MP4 box differently.
  if (head.includes("%PDF-")) return "application/pdf";
  return head.startsWith("ftyp", 4) ? "audio/mp4" : null;
}
