import { limits, RefusalError, SNIFF_BYTES, sniffMime } from "@tackline/rules";

export interface ExpectedFile {
  mime: string;
  /** Null if its record does not say. */
  sizeBytes: number | null;
}

/** Passes the bytes on, and throws as soon as they prove not to be the file that is expected. */
export async function* checkedFile(
  content: AsyncIterable<Uint8Array>,
  { mime, sizeBytes }: ExpectedFile,
): AsyncGenerator<Uint8Array> {
  let head = Buffer.alloc(0);
  let size = 0;

  function checkType(): void {
    if (sniffMime(head) !== mime) throw new RefusalError("wrongFileType");
  }

  for await (const chunk of content) {
    size += chunk.length;
    if (size > limits.fileBytes) throw new RefusalError("tooLarge");
    if (head.length < SNIFF_BYTES) {
      head = Buffer.concat([head, chunk.subarray(0, SNIFF_BYTES - head.length)]);
      if (head.length === SNIFF_BYTES) checkType();
    }
    yield chunk;
  }

  if (head.length < SNIFF_BYTES) checkType();
  if (sizeBytes !== null && size !== sizeBytes) {
    throw new RefusalError("invalid", { field: "sizeBytes" });
  }
}
