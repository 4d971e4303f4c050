import { limits } from "../limits";
import type { Vertex } from "../stationing/vertices";
import type { StationUnit } from "../units";
import { AlignmentFileError } from "./AlignmentFileError";

export interface AlignmentFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadOptions {
  unit: StationUnit;
}

export function checkAlignmentFileSize(sizeBytes: number): void {
  if (sizeBytes > limits.alignmentFileBytes) {
    throw new AlignmentFileError({
      code: "fileTooLarge",
      megabytes: limits.alignmentFileBytes / 1024 / 1024,
    });
  }
}

/** Rejects with an AlignmentFileError when the file cannot be used. */
export async function readAlignmentFile(
  { bytes }: AlignmentFile,
  { unit }: ReadOptions,
): Promise<Vertex[]> {
  checkAlignmentFileSize(bytes.length);
  const { readCsv } = await import("./csv/readCsv");
  return readCsv(bytes, unit);
}
