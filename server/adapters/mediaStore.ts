import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where photos, recordings and documents are kept. A key has the form `folder/name`. */
export interface MediaStore {
  /**
   * Resolves once the file is durable. If `content` throws, nothing is stored.
   * A key that already has a file keeps it.
   */
  put(key: string, content: AsyncIterable<Uint8Array>): Promise<void>;
  /** Null if there is no such file. */
  sizeOf(key: string): Promise<number | null>;
  read(key: string, range?: ByteRange): Promise<Readable>;
}
