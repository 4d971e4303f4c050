/** Each is well above what a crew really sends. docs/limits.md lists them. */
export const limits = {
  nameLength: 120,
  textLength: 10_000,
  alignmentVertices: 50_000,
  alignmentFileBytes: 50 * 1024 * 1024,
  fileBytes: 50 * 1024 * 1024,
  photoPixels: 2048,
  voiceSeconds: 300,
  mentions: 200,
  pushItems: 1000,
  pullRecords: 2500,
  bodyBytes: 16 * 1024 * 1024,
} as const;
