import { hasReached } from "./cursor";
import { unpackPage, type PackedPage } from "./packedPage";
import type { PullPage } from "./wire";

/** The page that a pull from `since` gave the server, sent along with a nudge. */
export interface Offer {
  since: string;
  page: PackedPage;
}

/** The pages that lead from a cursor to the end of the last offer. Null if there is a gap. */
export function pagesAfter(since: string, offers: Offer[]): PullPage[] | null {
  const pages: PullPage[] = [];
  let cursor = since;
  for (const offer of offers) {
    if (hasReached(cursor, offer.page.since)) continue;
    if (!hasReached(cursor, offer.since) || !hasReached(offer.page.since, cursor)) return null;
    pages.push(unpackPage(offer.page));
    cursor = offer.page.since;
  }
  return pages;
}
