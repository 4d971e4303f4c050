import { toColumn, type Column } from "./columns";
import type { PushItem } from "./wire";

/** A payload's revision is its item's id, and a new record has only one time. */
function withoutRepeats(item: PushItem): PushItem {
  const { payload } = item;
  const updatedAt = payload.updatedAt === payload.createdAt ? "" : payload.updatedAt;
  return { ...item, payload: { ...payload, revision: "", updatedAt } };
}

/** A push's items as they travel. */
export function packItems(items: PushItem[]): Column {
  return toColumn(items.map(withoutRepeats));
}

/** Puts back what `packItems` leaves out. The result is still to be checked. */
export function wholePayload(item: { id: string; payload: unknown }): unknown {
  const payload = Object(item.payload);
  payload.revision = item.id;
  if (payload.updatedAt === "") payload.updatedAt = payload.createdAt;
  return payload;
}
