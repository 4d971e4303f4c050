import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { afterThisTest } from "../support/cleanUp";

const ALREADY_THERE = "<Error><Code>PreconditionFailed</Code></Error>";

/** The four S3 calls that the server makes, in memory. Resolves to the settings that reach it. */
export async function startBucketStandIn() {
  const objects = new Map([["/media/", Buffer.alloc(0)]]);

  async function answer(request) {
    const [path] = request.url.split("?");
    if (request.method === "PUT") {
      const bytes = await buffer(request);
      if (request.headers["if-none-match"] && objects.has(path)) return [412, ALREADY_THERE];
      objects.set(path, bytes);
      return [200, ""];
    }
    const stored = objects.get(path);
    if (!stored) return [404, ""];
    const [, start, end] = /(\d+)-(\d+)/.exec(request.headers.range) ?? [];
    return start ? [206, stored.subarray(Number(start), Number(end) + 1)] : [200, stored];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { "content-length": body.length }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterThisTest(() => server.close());

  const endpoint = `http://127.0.0.1:${server.address().port}`;
  return { endpoint, bucket: "media", accessKeyId: "test", secretAccessKey: "test" };
}
