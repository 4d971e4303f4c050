import { startSession } from "../../server/services/sessionService";

/** Speaks to the API directly. Each call resolves to `{ status, body }`. */
export function httpClient(url, token) {
  async function call(method, path, body) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": "application/json" }),
    };
    const response = await fetch(url + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  return {
    token,
    call,
    /** Resolves to the items' results. */
    push: async (...items) =>
      (await call("POST", "/sync/push", { sentAt: new Date().toISOString(), items })).body.results,
    /** Resolves to the page. */
    pull: async (query = {}) =>
      (await call("GET", `/sync/pull?${new URLSearchParams(query)}`)).body,
  };
}

export async function httpClientOf({ server }, user) {
  return httpClient(server.url, (await startSession(server, user)).token);
}
