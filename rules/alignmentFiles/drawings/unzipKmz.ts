import { unzipSync, type UnzipFileInfo } from "fflate";
import { AlignmentFileError, parseOrRefuse } from "../AlignmentFileError";
import { checkAlignmentFileSize } from "../sizes";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** An entry is checked before it is inflated, and gets no more room than it declares. */
export function kmlFilesIn(zip: Uint8Array): Uint8Array[] {
  let unzippedBytes = 0;

  function filter({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!/\.kml$/i.test(name) || name.startsWith("__MACOSX/")) return false;
    unzippedBytes += Math.max(size, originalSize);
    checkAlignmentFileSize(unzippedBytes);
    return true;
  }

  const files = Object.values(parseOrRefuse(() => unzipSync(zip, { filter })));
  if (files.length === 0) throw new AlignmentFileError({ code: "archiveWithoutKml" });
  return files;
}
