import { limits, RefusalError } from "@tackline/rules";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Readable } from "node:stream";
import parseRange from "range-parser";
import * as z from "zod";
import type { Context } from "../services/context";
import { openMedia, receiveMedia } from "../services/mediaService";

const target = z.object({ path: z.string() });

// One byte over, so that the service sees a file that is too large rather than one cut to fit.
const UPLOAD_LIMITS = { fileSize: limits.fileBytes + 1, files: 1, fields: 10, fieldSize: 1024 };
const LARGEST_FORM_BYTES = limits.fileBytes + 64 * 1024;
const UNSATISFIABLE = -1;

/** Leaves the stream open when its reader gives up. A form that breaks off is the sender's fault. */
async function* bytesOf(file: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* file.iterator({ destroyOnReturn: false });
  } catch {
    throw new RefusalError("invalid", { field: "file" });
  }
}

export function mediaRoutes(app: FastifyInstance, context: Context): void {
  async function handleUpload(request: FastifyRequest): Promise<{ remotePath: string }> {
    if (Number(request.headers["content-length"]) > LARGEST_FORM_BYTES) {
      throw new RefusalError("tooLarge");
    }
    const part = await request.file({ limits: UPLOAD_LIMITS }).catch(() => undefined);
    if (!part) throw new RefusalError("invalid", { field: "file" });

    try {
      await receiveMedia(context, request.session.user, part.filename, bytesOf(part.file));
      return { remotePath: part.filename };
    } finally {
      // A phone reads the reply only after it has sent everything, so the rest must be let in.
      part.file.resume();
    }
  }

  async function handleDownload(
    { method, session, params, headers }: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { mime, size, read } = await openMedia(context, session.user, target.parse(params).path);
    const ranges = parseRange(size, headers.range ?? "", { combine: true });
    if (ranges === UNSATISFIABLE) {
      return reply.status(416).header("content-range", `bytes */${size}`).send();
    }

    // HTTP lets a server answer a malformed range, or several, with the whole file.
    const isOneRange = Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1;
    const range = isOneRange ? ranges[0] : undefined;
    const body = method === "HEAD" ? undefined : await read(range);
    if (range)
      reply.status(206).header("content-range", `bytes ${range.start}-${range.end}/${size}`);
    return reply
      .type(mime)
      .header("accept-ranges", "bytes")
      .header("content-length", range ? range.end - range.start + 1 : size)
      .send(body);
  }

  app.post("/media", { decompress: false }, handleUpload);
  app.route({
    method: ["GET", "HEAD"],
    url: "/media/:path",
    compress: false,
    handler: handleDownload,
  });
}
