import type * as z from "zod";
import type { Actor } from "../rights";
import { alignmentKind, type Alignment } from "./alignment";
import type { Envelope } from "./envelope";
import { pinKind, type Pin } from "./pin";

import { alertKind, type Alert } from "./alert";
import { documentKind, type ProjectDocument } from "./document";
import type { MediaFile } from "./media";
import { messageKind, type Message } from "./message";
import { mixKind, type Mix } from "./mix";
import { noteKind, type Note } from "./note";
import { photoKind, type Photo } from "./photo";
import type { Reference } from "./reference";
import { shiftKind, type Shift } from "./shift";

/** All that sync needs to know about one kind of record. */
export interface Kind<R extends Envelope> {
  schema: z.ZodType<R>;
  canCreate(user: Actor, record: R): boolean;
  /** Covers edits and deletes. */
  canChange(user: Actor, stored: R, next: R): boolean;
  /** Records of the same project that must reach the server first. */
  references?(record: R): Reference[];
  /** The only users who may see it. Null, or no function, means every member. */
  audience?(record: R): string[] | null;
  files?(record: R): MediaFile[];
}

export interface Records {
  alignment: Alignment;
  mix: Mix;
  shift: Shift;
  pin: Pin;
  note: Note;
  photo: Photo;
  document: ProjectDocument;
  message: Message;
  alert: Alert;
}

export type Entity = keyof Records;

/** A kind comes after the kinds that it refers to: the server writes them in this order. */
export const kinds: Record<Entity, Kind<Envelope>> = {
  alignment: alignmentKind,
  mix: mixKind,
  shift: shiftKind,
  pin: pinKind,
  note: noteKind,
  photo: photoKind,
  document: documentKind,
  message: messageKind,
  alert: alertKind,
};

export const entities = Object.keys(kinds) as Entity[];

export function referencesOf(entity: Entity, record: Envelope): Reference[] {
  return kinds[entity].references?.(record) ?? [];
}

export function audienceOf(entity: Entity, record: Envelope): string[] | null {
  return kinds[entity].audience?.(record) ?? null;
}

export function filesOf(entity: Entity, record: Envelope): MediaFile[] {
  return kinds[entity].files?.(record) ?? [];
}
