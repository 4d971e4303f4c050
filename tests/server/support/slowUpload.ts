import { request } from "node:http";
import { json } from "node:stream/consumers";

/** An upload whose bytes the test sends piece by piece. */
export function beginUpload({ url, token }, mediaPath, headers = {}) {
  const upload = request(`${url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=edge",
      ...headers,
    },
  });
  const reply = new Promise((resolve) => {
    upload.on("error", () => resolve(null));
    upload.on("response", async (response) =>
      resolve({ status: response.statusCode, body: await json(response) }),
    );
  });
  upload.write(
    `--edge\r\ncontent-disposition: form-data; name="file"; filename="${mediaPath}"\r\n\r\n`,
  );

  return {
    /** Resolves to `{ status, body }`, or to null if the connection broke. */
    reply,
    send: (bytes) => new Promise((resolve) => upload.write(bytes, resolve)),
    finish: () => new Promise((resolve) => upload.end("\r\n--edge--\r\n", resolve)),
    endWithoutFinishing: () => upload.end(),
    hangUp: () => upload.destroy(),
  };
}
