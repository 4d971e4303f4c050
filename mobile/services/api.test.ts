import { gunzipSync } from "node:zlib";
import { manualClock } from "../../dev/node/manualClock";
import { createApi } from "./api";

function apiOver(httpAdapter, clock = manualClock()) {
  return createApi({ clock, network: { serverUrl: "https://tackline.test", httpAdapter } });
}

test("a large body is gzipped with no Content-Encoding, which React Native would act on", async () => {
  const body = { text: "mat ".repeat(500) };
  const echo = async ({ headers, data }) => ({
    status: 200,
    headers: {},
    data: { encoding: headers.get("content-encoding"), body: JSON.parse(gunzipSync(data)) },
  });

  expect(await apiOver(echo).send("POST", "/sync/push", body)).toEqual({
    encoding: undefined,
    body,
  });
});

test("a photo that the system has taken whole is given a minute to drain over a weak link", async () => {
  const clock = manualClock();
  async function slowlyDraining({ onUploadProgress }) {
    onUploadProgress({ loaded: 400_000, total: 400_000, progress: 1 });
    clock.advance(60_000);
    return { status: 200, headers: {}, data: { remotePath: "photo.jpg" } };
  }

  await expect(
    apiOver(slowlyDraining, clock).upload("photo.jpg", new FormData(), () => undefined),
  ).resolves.toBeUndefined();
});
