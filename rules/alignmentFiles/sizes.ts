import { limits } from "../limits";
import type { LatLon } from "../stationing/geodesy";
import { isUsableLine } from "../stationing/vertices";
import { AlignmentFileError } from "./AlignmentFileError";

export function checkAlignmentFileSize(sizeBytes: number): void {
  if (sizeBytes > limits.alignmentFileBytes) {
    throw new AlignmentFileError({
      code: "fileTooLarge",
      megabytes: limits.alignmentFileBytes / 1024 / 1024,
    });
  }
}

export function checkPointCount(count: number): void {
  if (count < 2) throw new AlignmentFileError({ code: "tooFewPoints" });
  if (count > limits.alignmentVertices) {
    throw new AlignmentFileError({ code: "tooManyPoints", limit: limits.alignmentVertices });
  }
}

export function checkLineSize(points: LatLon[]): void {
  checkPointCount(points.length);
  if (!isUsableLine(points)) throw new AlignmentFileError({ code: "unusableLength" });
}
