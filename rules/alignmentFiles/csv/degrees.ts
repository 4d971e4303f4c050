import { parseDecimal } from "../../numbers";

// U+FFFD is what a degree sign saved in a Windows code page decodes to.
const MARKS = /[°º\ufffd'’′"”″:\s]+/;
const HEMISPHERE = /^[NSEW]|[NSEW]$/i;
const EXPONENT_FORM = /^[-+]?\d[.,]\d+e[-+]?\d+$/i;

/** Reads `-96.62`, `96,62 W` and `96°37'12" W`. */
export function parseDegrees(text: string): number | null {
  if (EXPONENT_FORM.test(text)) return Number(text.replace(",", "."));

  const parts = text.replace(HEMISPHERE, "").split(MARKS).filter(Boolean);
  const [degrees = null, minutes = 0, seconds = 0] = parts.map(parseDecimal);
  if (degrees === null || minutes === null || seconds === null || parts.length > 3) return null;
  if (minutes < 0 || minutes >= 60 || seconds < 0 || seconds > 60) return null;

  const isNegative = /^[-−–SW]|[SW]$/i.test(text) || degrees < 0;
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return isNegative ? -size : size;
}
