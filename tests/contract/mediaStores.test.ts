import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";
import { buffer, text } from "node:stream/consumers";
import { openDiskStore } from "../../server/adapters/diskStore";
import { openObjectStore } from "../../server/adapters/objectStore";
import { afterThisTest } from "../support/cleanUp";
import { startBucketStandIn } from "./bucketStandIn";

// Such as http://KEY:SECRET@127.0.0.1:8333/BUCKET. Without it, a stand-in plays the object store.
const { TEST_S3_URL } = process.env;

async function newFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "tackline-media-"));
  afterThisTest(() => rm(folder, { recursive: true }));
  return folder;
}

function realBucket() {
  const { origin, pathname, username, password } = new URL(TEST_S3_URL);
  return {
    endpoint: origin,
    bucket: pathname.slice(1),
    accessKeyId: username,
    secretAccessKey: decodeURIComponent(password),
  };
}

async function bucketSettings() {
  return { region: "us-east-1", ...(TEST_S3_URL ? realBucket() : await startBucketStandIn()) };
}

function contentOf(bytes) {
  return Readable.from([Buffer.from(bytes)]);
}

async function* breakingOff() {
  yield randomBytes(100_000);
  throw new Error("Lost signal");
}

describe.each([
  ["disk", async () => openDiskStore(await newFolder())],
  ["object", async () => openObjectStore(await bucketSettings())],
])("the %s store", (_name, open) => {
  let store;
  let key;
  beforeEach(async () => {
    store = await open();
    key = `${randomUUID()}/photo.jpg`;
  });

  test("gives back what it was given", async () => {
    const bytes = randomBytes(9_000_000);

    await store.put(key, contentOf(bytes));

    expect((await buffer(await store.read(key))).equals(bytes)).toBe(true);
  });

  test("gives a range with both its ends", async () => {
    await store.put(key, contentOf("0123456789"));

    expect(await text(await store.read(key, { start: 2, end: 5 }))).toBe("2345");
  });

  test("knows a file's size", async () => {
    await store.put(key, contentOf("0123456789"));

    expect(await store.sizeOf(key)).toBe(10);
  });

  test("keeps nothing of a file that breaks off", async () => {
    await expect(store.put(key, breakingOff())).rejects.toThrow("Lost signal");

    expect(await store.sizeOf(key)).toBeNull();
  });

  test("keeps the first file of a key", async () => {
    await store.put(key, contentOf("first"));

    await store.put(key, contentOf("second"));

    expect(await text(await store.read(key))).toBe("first");
  });

  test("keeps one whole file of two that arrive together", async () => {
    await Promise.all([store.put(key, contentOf("aaaa")), store.put(key, contentOf("bbbbbb"))]);

    expect(["aaaa", "bbbbbb"]).toContain(await text(await store.read(key)));
  });

  test("refuses to read a file that it lacks", async () => {
    await expect(store.read(key)).rejects.toThrow();
  });
});

test("the disk store clears an abandoned upload as it opens, and spares one under way", async () => {
  const root = await newFolder();
  const incoming = path.join(root, "incoming");
  await openDiskStore(root);
  await writeFile(path.join(incoming, "under way"), "");
  await writeFile(path.join(incoming, "abandoned"), "");
  await utimes(path.join(incoming, "abandoned"), 0, 0);

  await openDiskStore(root);

  expect(await readdir(incoming)).toEqual(["under way"]);
});

test("the object store does not open on a bucket that is not there", async () => {
  const settings = { ...(await bucketSettings()), bucket: "mistyped" };

  await expect(openObjectStore(settings)).rejects.toThrow('Cannot use the bucket "mistyped"');
});
