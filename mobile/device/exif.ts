import type { LibraryPicture } from "../types/media";

/** iOS gives degrees without a sign and Android with one. Both give the hemisphere. */
function degreesOf(degrees: unknown, hemisphere: unknown): number | null {
  // Android writes zeros where it withholds the position.
  if (typeof degrees !== "number" || degrees === 0) return null;
  return hemisphere === "S" || hemisphere === "W" ? -Math.abs(degrees) : degrees;
}

/** When and where a picture says that it was taken. */
export function readExif(exif: Record<string, unknown>): Omit<LibraryPicture, "uri"> {
  const localTime = String(exif.DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) /, "$1-$2-$3T");
  const takenAt = Date.parse(localTime + (exif.OffsetTimeOriginal ?? ""));
  const lat = degreesOf(exif.GPSLatitude, exif.GPSLatitudeRef);
  const lon = degreesOf(exif.GPSLongitude, exif.GPSLongitudeRef);
  return {
    takenAt: takenAt > 0 ? takenAt : null,
    place: lat !== null && lon !== null ? { lat, lon } : null,
  };
}
