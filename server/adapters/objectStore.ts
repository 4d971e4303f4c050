import { S3, S3ServiceException } from "@aws-sdk/client-s3";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Readable } from "node:stream";
import type { MediaStore } from "./mediaStore";
import { prepareSpool, spool } from "./spool";

export interface ObjectStoreSettings {
  bucket: string;
  region: string;
  /** Left out for Amazon's own S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const NOT_FOUND = 404;
const ALREADY_THERE = 412;
// A download holds its connection for as long as the phone takes, so the default 50 are too few.
const AGENT = { maxSockets: 1000 };

function statusOf(error: unknown): number | undefined {
  return error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;
}

function connect({ region, endpoint, accessKeyId, secretAccessKey }: ObjectStoreSettings): S3 {
  return new S3({
    region,
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    // Stores other than Amazon's often lack bucket subdomains and trailing checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });
}

/** Any S3-compatible store. Fails if the bucket cannot be reached. */
export async function openObjectStore(settings: ObjectStoreSettings): Promise<MediaStore> {
  const s3 = connect(settings);
  const Bucket = settings.bucket;
  await s3.headBucket({ Bucket }).catch((error: Error) => {
    throw new Error(`Cannot use the bucket "${Bucket}" (${statusOf(error) ?? error.message}).`);
  });

  // S3 wants a file's length first. A spool file gives it without holding the file in memory.
  const incoming = path.join(tmpdir(), "tackline-incoming");
  await prepareSpool(incoming);

  async function keep(file: string, Key: string): Promise<void> {
    const { size } = await stat(file);
    const Body = createReadStream(file);
    try {
      await s3.putObject({ Bucket, Key, Body, ContentLength: size, IfNoneMatch: "*" });
    } catch (error) {
      if (statusOf(error) !== ALREADY_THERE) throw error;
    } finally {
      Body.destroy();
    }
  }

  return {
    put: (key, content) => spool(incoming, content, (file) => keep(file, key)),
    async sizeOf(Key) {
      try {
        return (await s3.headObject({ Bucket, Key })).ContentLength ?? null;
      } catch (error) {
        if (statusOf(error) === NOT_FOUND) return null;
        throw error;
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await s3.getObject({ Bucket, Key, Range })).Body as Readable;
    },
  };
}
