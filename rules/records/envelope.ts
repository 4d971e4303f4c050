import * as z from "zod";
import { id, instant } from "./fields";

/** What every synced record carries besides its own fields. */
export const envelope = z.object({
  id,
  projectId: id,
  /** Names this version. The phone picks it, so a version sent twice is stored once. */
  revision: id,
  /** The version that its author was looking at. */
  baseRevision: id.nullable(),
  createdBy: id,
  createdAt: instant,
  updatedBy: id,
  updatedAt: instant,
  deleted: z.boolean(),
});

export type Envelope = z.infer<typeof envelope>;

/** A record as a form hands it over, before it is stamped with author, time and revision. */
export type Unstamped<R extends Envelope> = Omit<R, keyof Envelope> &
  Pick<Envelope, "id" | "projectId"> &
  Partial<Pick<Envelope, "revision" | "deleted">>;
