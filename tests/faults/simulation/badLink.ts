import { hang, loseReply, loseRequest } from "../support/network";

// No time passes during a request here, and reporting progress is much of a request's cost.
const WITHOUT_PROGRESS = { onUploadProgress: undefined, onDownloadProgress: undefined };

/** Stands between a phone and the server, and deals each request the next of the given fates. */
export function badLink(phone, pageSize) {
  const delayed = [];
  let fates = [];
  let heldReplies = 0;
  let onHold;

  /** A copy that travels on its own: the phone neither waits for it nor can call it back. */
  function stray(forward) {
    return forward({ signal: undefined }).catch(() => undefined);
  }

  const handlers = {
    deliver: (_request, forward) => forward(),
    dropRequest: loseRequest,
    dropReply: loseReply,
    repeat: async (_request, forward) => (await Promise.all([stray(forward), forward()]))[1],
    repeatLater(_request, forward) {
      delayed.push(() => stray(forward));
      return forward();
    },
    delayRequest(_request, forward) {
      delayed.push(() => stray(forward));
      return loseRequest();
    },
    async delayReply(request, forward) {
      const released = new Promise((release) => delayed.push(release));
      const reply = await forward();
      heldReplies += 1;
      onHold?.();
      await Promise.race([released, hang(request)]).finally(() => (heldReplies -= 1));
      return reply;
    },
  };

  phone.faults.onRequest = (request, forward) => {
    const paging = request.url === "/sync/pull" && {
      params: { ...request.params, limit: pageSize },
    };
    const handle = handlers[fates.shift() ?? "deliver"];
    return handle(request, (changes) => forward({ ...WITHOUT_PROGRESS, ...paging, ...changes }));
  };

  return {
    setFates(next) {
      fates = [...next];
    },
    /** Resolves as soon as the phone is left waiting for a reply. */
    holdsReply: () => heldReplies > 0 || new Promise((resolve) => (onHold = resolve)),
    /** Newest first, so that they also arrive out of order. */
    async deliverDelayed() {
      for (const deliver of delayed.splice(0).reverse()) await deliver();
    },
  };
}
