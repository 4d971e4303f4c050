import type { StoredFiles } from "../standIns/transfers";

const opening = caches.open("documents");
const addresses = new Map<string, string>();

async function load(path: string): Promise<Blob> {
  const stored = await (await opening).match(`/${path}`);
  if (!stored) throw new Error(`There is no file ${path}`);
  return stored.blob();
}

async function store(path: string, content: Blob): Promise<void> {
  await (await opening).put(`/${path}`, new Response(content));
}

async function remove(path: string): Promise<void> {
  addresses.delete(path);
  await (await opening).delete(`/${path}`);
}

/** The documents folder, kept in the browser's Cache Storage so that it survives a reload. */
export const browserFiles: StoredFiles = {
  async find(path) {
    const content = await load(path).catch(() => null);
    if (!content) return null;
    const type = path.endsWith(".pdf") ? "application/pdf" : "";
    if (!addresses.has(path))
      addresses.set(path, URL.createObjectURL(new Blob([content], { type })));
    return addresses.get(path) ?? null;
  },

  async list(folder) {
    const paths = (await (await opening).keys()).map(({ url }) => new URL(url).pathname);
    return paths
      .filter((path) => path.startsWith(`/${folder}/`))
      .map((path) => path.slice(`/${folder}/`.length));
  },

  async move(from, to) {
    await store(to, await load(from));
    await remove(from);
  },

  // A browser's picked files live in memory.
  clearCache: async () => undefined,
  read: async (path) => new Uint8Array(await (await load(path)).arrayBuffer()),
  write: (path, bytes) => store(path, new Blob([new Uint8Array(bytes)])),
  adopt: async (uri, path) => store(path, await (await fetch(uri)).blob()),
  remove,
};
