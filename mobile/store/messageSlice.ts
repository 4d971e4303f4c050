import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Message } from "@tackline/rules";
import { v4 as newId } from "uuid";
import type { Thunk } from ".";
import { editRecords } from "../services/editService";
import { mentionedIn } from "../services/mentions";
import {
  listMessages,
  markReadUpTo,
  summariseThreads,
  threadOf,
  type Thread,
  type ThreadSummary,
} from "../services/messageService";
import { savePhotos } from "../services/photoService";
import { getRecord } from "../services/recordService";
import { getSetting, setSetting } from "../services/settingService";
import type { Capture } from "../types/media";
import { selectPeople, selectTeammates } from "./directorySlice";

interface MessageState {
  /** By project id. */
  threads: Record<string, ThreadSummary[]>;
  /** By thread, newest first. */
  messages: Record<string, Message[]>;
  /** By thread. */
  typing: Record<string, string>;
}

const initialState: MessageState = { threads: {}, messages: {}, typing: {} };

function keyOf({ projectId, otherId }: Thread): string {
  return `${projectId} ${otherId}`;
}

export const messageSlice = createSlice({
  name: "messages",
  initialState,
  reducers: {
    typingChanged(state, { payload }: PayloadAction<MessageState["typing"]>) {
      Object.assign(state.typing, payload);
    },
    threadsLoaded(
      state,
      { payload }: PayloadAction<{ projectId: string; threads: ThreadSummary[] }>,
    ) {
      state.threads[payload.projectId] = payload.threads;
    },
    messagesLoaded(state, { payload }: PayloadAction<{ thread: Thread; messages: Message[] }>) {
      state.messages[keyOf(payload.thread)] = payload.messages;
    },
  },
  selectors: {
    selectTyping: (state, thread: Thread) => state.typing[keyOf(thread)] ?? "",
    selectThreads: (state, projectId: string) => state.threads[projectId],
    selectUnreadMessages: (state, projectId: string) =>
      state.threads[projectId]?.reduce((sum, { unread }) => sum + unread, 0) ?? 0,
    selectMessages: (state, thread: Thread) => state.messages[keyOf(thread)],
  },
});

const { threadsLoaded, messagesLoaded, typingChanged } = messageSlice.actions;
export const { selectThreads, selectUnreadMessages, selectMessages, selectTyping } =
  messageSlice.selectors;

function recencyOf({ otherId, last }: ThreadSummary): number {
  if (otherId === null) return Number.MAX_VALUE;
  return last ? (last.seq ?? Number.MAX_SAFE_INTEGER) : 0;
}

/** The channel first, then a thread for each teammate, and for anyone else who has written. */
export function loadThreads(projectId: string): Thunk {
  return async (dispatch, getState, { session }) => {
    const { database, userId } = session();
    const others = selectPeople(getState()).filter(({ id }) => id !== userId);
    const summaries = await summariseThreads(database, userId, projectId, [
      null,
      ...others.map(({ id }) => id),
    ]);
    const teammates = selectTeammates(getState(), projectId);
    const threads = summaries.filter(
      ({ otherId, last }) => last || otherId === null || teammates.some(({ id }) => id === otherId),
    );
    dispatch(
      threadsLoaded({ projectId, threads: threads.sort((a, b) => recencyOf(b) - recencyOf(a)) }),
    );
  };
}

export function loadMessages({ limit, ...thread }: Thread & { limit: number }): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database, userId } = session();
    dispatch(
      messagesLoaded({ thread, messages: await listMessages(database, userId, thread, limit) }),
    );
  };
}

export function sendMessage(
  { projectId, otherId: recipientId }: Thread,
  text: string,
  photo?: Capture,
): Thunk<Message> {
  return async (_dispatch, getState, { session }) => {
    const mentionIds = mentionedIn(text, selectTeammates(getState(), projectId));
    return editRecords(session(), async (edit) => {
      await savePhotos(edit, photo ? [photo] : [], { projectId, recipientId });
      return edit.save("message", {
        id: newId(),
        projectId,
        recipientId,
        text,
        photoId: photo?.id ?? null,
        mentionIds,
        seq: null,
      });
    });
  };
}

export function markRead({ seq, ...thread }: Thread & { seq: number }): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database, userId } = session();
    if (await markReadUpTo(database, userId, thread, seq))
      await dispatch(loadThreads(thread.projectId));
  };
}

/** Silences a thread's notifications while it is on the screen. */
export function watchThread(thread: Thread | null): Thunk {
  return async (_dispatch, _getState, { session }) => session().announcer.setOpenThread(thread);
}

export function findThreadOf(messageId: string): Thunk<Thread | null> {
  return async (_dispatch, _getState, { session }) => {
    const message = await getRecord(session().database, "message", messageId);
    return message && threadOf(message, session().userId);
  };
}

export function loadTyping(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(typingChanged((await getSetting(session().database, "typing")) ?? {}));
  };
}

/** A half-written message waits in its thread, also through a restart. */
export function typeMessage(thread: Thread, text: string): Thunk {
  return async (dispatch, getState, { session }) => {
    dispatch(typingChanged({ [keyOf(thread)]: text }));
    await setSetting(session().database, "typing", getState().messages.typing);
  };
}
