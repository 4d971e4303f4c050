import { selectSyncStatus } from "../../../mobile/store/syncSlice";

export const PORTAL_PAGE = "<html><body>Welcome to the motel's Wi-Fi</body></html>";

/** Hands `handle(request, forward)` the requests to a path. Returns them, as they come. */
export function intercept(phone, path, handle = (_request, forward) => forward()) {
  const requests = [];
  phone.faults.onRequest = (request, forward) => {
    if (!request.url.includes(path)) return forward();
    requests.push(request);
    return handle(request, forward);
  };
  return requests;
}

/** The same for the next request only. */
export function interceptOnce(phone, path, handle) {
  const requests = intercept(phone, path, (request, forward) =>
    requests.length === 1 ? handle(request, forward) : forward(),
  );
  return requests;
}

export function healNetwork(phone) {
  delete phone.faults.onRequest;
}

export async function loseRequest() {
  throw new Error("The request was lost");
}

export async function loseReply(_request, forward) {
  await forward();
  throw new Error("The reply was lost");
}

export function answerWith(status, data, contentType = "text/html") {
  return async () => ({ status, data, headers: { "content-type": contentType } });
}

/** Rejects when the phone gives up on the request. */
export function hang({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

/** Resolves once the next request to a path is made. It stays unanswered until `answer` is called. */
export function holdNext(phone, path) {
  return new Promise((onHeld) => {
    interceptOnce(phone, path, (request, forward) =>
      Promise.race([hang(request), new Promise((answer) => onHeld({ request, forward, answer }))]),
    );
  });
}

/** Resolves to the status that the sync under way ends in. It starts none. */
export function syncEnded(phone) {
  return phone.until(() => {
    const status = phone.select(selectSyncStatus);
    return status.state !== "syncing" && status;
  });
}
