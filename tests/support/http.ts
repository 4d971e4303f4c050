import { unpackPage } from "@tackline/rules";
import { startSession } from "../../server/services/sessionService";

async function replyOf(response) {
  return { status: response.status, body: await response.json() };
}

/** Speaks to the API directly. */
export function httpClient(url, token) {
  /** Like `fetch`, with the token added. */
  function request(path, { headers, ...options } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    return fetch(url + path, { ...options, headers: { ...authorization, ...headers } });
  }

  /** Resolves to `{ status, body }`. */
  async function call(method, path, body) {
    const headers = body && { "content-type": "application/json" };
    return replyOf(await request(path, { method, headers, body: body && JSON.stringify(body) }));
  }

  /** Resolves to `{ status, body }`. */
  async function upload(mediaPath, bytes) {
    const body = new FormData();
    body.append("file", new Blob([bytes]), mediaPath);
    return replyOf(await request("/media", { method: "POST", body }));
  }

  /** Resolves to `{ status, headers, bytes }`. */
  async function download(mediaPath, options) {
    const response = await request(`/media/${mediaPath}`, options);
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
  }

  return {
    url,
    token,
    request,
    call,
    upload,
    download,
    /** Resolves to the items' results. */
    push: async (...items) =>
      (await call("POST", "/sync/push", { sentAt: new Date().toISOString(), items })).body.results,
    /** Resolves to the page, or to the refusal. */
    async pull(query = {}) {
      const { status, body } = await call("GET", `/sync/pull?${new URLSearchParams(query)}`);
      return status === 200 ? unpackPage(body) : body;
    },
  };
}

export async function httpClientOf({ server }, user) {
  return httpClient(server.url, (await startSession(server, user)).token);
}
