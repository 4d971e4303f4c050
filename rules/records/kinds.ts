import type * as z from "zod";
import type { Actor } from "../rights";
import { alignmentKind, type Alignment } from "./alignment";
import type { Envelope } from "./envelope";
import { pinKind, type Pin } from "./pin";

export interface Reference {
  entity: Entity;
  id: string;
}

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
}

export interface Records {
  alignment: Alignment;
  pin: Pin;
}

export type Entity = keyof Records;

/** A kind comes after the kinds that it refers to: the server writes them in this order. */
export const kinds: Record<Entity, Kind<Envelope>> = {
  alignment: alignmentKind,
  pin: pinKind,
};

export const entities = Object.keys(kinds) as Entity[];

export function referencesOf(entity: Entity, record: Envelope): Reference[] {
  return kinds[entity].references?.(record) ?? [];
}

export function audienceOf(entity: Entity, record: Envelope): string[] | null {
  return kinds[entity].audience?.(record) ?? null;
}
