/** How far one phone has pulled. */
export interface Cursor {
  epoch: string;
  directoryVersion: number;
  /** By the project's short id. */
  seqs: Map<number, number>;
}

const FORMAT = /^[\w-]+~\d{1,9}(~\d{1,9}\.\d{1,9})*$/;

export function encodeCursor({ epoch, directoryVersion, seqs }: Cursor): string {
  const projects = [...seqs].map(([shortId, seq]) => `${shortId}.${seq}`);
  return [epoch, directoryVersion, ...projects].join("~");
}

export function decodeCursor(since: string): Cursor | null {
  if (!FORMAT.test(since)) return null;
  const [epoch = "", directoryVersion, ...projects] = since.split("~");
  const seqs = projects.map((project) => project.split(".").map(Number) as [number, number]);
  return { epoch, directoryVersion: Number(directoryVersion), seqs: new Map(seqs) };
}

/** Whether whoever has pulled to `since` has all that `other` stands for. In doubt, no. */
export function hasReached(since: string, other: string): boolean {
  const [ours, theirs] = [decodeCursor(since), decodeCursor(other)];
  if (!ours || !theirs) return false;
  return (
    ours.epoch === theirs.epoch &&
    ours.directoryVersion === theirs.directoryVersion &&
    [...theirs.seqs].every(([shortId, seq]) => (ours.seqs.get(shortId) ?? 0) >= seq)
  );
}
