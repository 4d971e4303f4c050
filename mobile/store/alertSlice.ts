import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Alert, Entity } from "@tackline/rules";
import type { Thunk } from ".";
import {
  countUnreadAlerts,
  listAlerts,
  markAlertRead,
  markAlertsRead,
  type ListedAlert,
} from "../services/alertService";
import { getRecord } from "../services/recordService";
import type { Link } from "../types/notifications";

export type Feed = "important" | "pins";

interface AlertState {
  feeds: Partial<Record<Feed, ListedAlert[]>>;
  unread: Record<Feed, number>;
  /** Tapped and not opened yet, as while the app is locked. */
  link: Link | null;
}

const initialState: AlertState = { feeds: {}, unread: { important: 0, pins: 0 }, link: null };

const SUBJECTS: Record<Alert["kind"], Entity> = {
  qc_fail: "pin",
  new_pin: "pin",
  new_document: "document",
  mention: "message",
};

export const alertSlice = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    feedLoaded(state, { payload }: PayloadAction<{ feed: Feed; alerts: ListedAlert[] }>) {
      state.feeds[payload.feed] = payload.alerts;
    },
    unreadCounted(state, { payload }: PayloadAction<AlertState["unread"]>) {
      state.unread = payload;
    },
    linkTapped(state, { payload }: PayloadAction<Link>) {
      state.link = payload;
    },
    linkFollowed(state) {
      state.link = null;
    },
  },
  selectors: {
    selectFeed: (state, feed: Feed) => state.feeds[feed],
    selectUnreadAlerts: (state) => state.unread,
    selectLink: (state) => state.link,
  },
});

const { feedLoaded, unreadCounted } = alertSlice.actions;
export const { linkTapped, linkFollowed } = alertSlice.actions;
export const { selectFeed, selectUnreadAlerts, selectLink } = alertSlice.selectors;

export function loadFeed({ feed, limit }: { feed: Feed; limit: number }): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(
      feedLoaded({ feed, alerts: await listAlerts(session().database, feed === "pins", limit) }),
    );
  };
}

export function loadUnreadAlerts(): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database } = session();
    dispatch(
      unreadCounted({
        important: await countUnreadAlerts(database, false),
        pins: await countUnreadAlerts(database, true),
      }),
    );
  };
}

export function readFeed(feed: Feed): Thunk {
  return async (_dispatch, _getState, { session, events }) => {
    await markAlertsRead(session().database, feed === "pins");
    events.emit({ type: "changed", topics: ["alert"] });
  };
}

/** Marks an alert read, and pulls if its subject is not here yet. True if the subject is here now. */
export function readAlert({
  id,
  kind,
  refId,
}: Pick<Alert, "id" | "kind" | "refId">): Thunk<boolean> {
  return async (_dispatch, _getState, { session, events }) => {
    const { database, worker } = session();
    const hasSubject = async (): Promise<boolean> =>
      (await getRecord(database, SUBJECTS[kind], refId)) !== null;
    if (!(await hasSubject())) await worker.syncAfresh();
    await markAlertRead(database, id);
    events.emit({ type: "changed", topics: ["alert"] });
    return hasSubject();
  };
}
