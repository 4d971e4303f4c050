import type { Entity } from "./kinds";

export interface Reference {
  entity: Entity;
  id: string;
}

/** Empty when there is no id. */
export function referenceTo(entity: Entity, id: string | null | undefined): Reference[] {
  return id ? [{ entity, id }] : [];
}
