const DECIMAL = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Reads a typed number. Many keypads offer only a comma for the decimal mark. */
export function parseDecimal(text: string): number | null {
  const plain = text.trim().replace(",", ".").replace(/^[−–]/, "-");
  return DECIMAL.test(plain) ? Number(plain) : null;
}
