import type { Envelope } from "../records/envelope";

/** Every version of one record. */
export interface Lineage<R extends Envelope = Envelope> {
  current: R;
  past: R[];
}

export function hasRevision({ current, past }: Lineage, revision: string): boolean {
  return current.revision === revision || past.some((version) => version.revision === revision);
}

/** The revisions that the current version was built on. Any other past version lost a conflict. */
export function ancestorsOf({ current, past }: Lineage): Set<string> {
  const baseOf = new Map(past.map((version) => [version.revision, version.baseRevision]));
  const ancestors = new Set<string>();
  let revision = current.baseRevision;
  while (revision !== null && !ancestors.has(revision)) {
    ancestors.add(revision);
    revision = baseOf.get(revision) ?? null;
  }
  return ancestors;
}

export function hasLost(lineage: Lineage, revision: string): boolean {
  return revision !== lineage.current.revision && !ancestorsOf(lineage).has(revision);
}

function timeAfter(current: Envelope, edit: Envelope, now: number): string {
  const justAfter = Math.min(Date.parse(current.updatedAt) + 1, now);
  return new Date(Math.max(Date.parse(edit.updatedAt), justAfter)).toISOString();
}

/** The conflict rule: an edit of the current version wins, and otherwise the later edit does. */
export function addVersion<R extends Envelope>(
  lineage: Lineage<R>,
  edit: R,
  now: number,
): Lineage<R> {
  const { current, past } = lineage;
  const ifEditWins = { current: edit, past: [...past, current] };
  if (ancestorsOf(ifEditWins).has(current.revision)) {
    return { ...ifEditWins, current: { ...edit, updatedAt: timeAfter(current, edit, now) } };
  }
  // After a restore, a version can arrive later than one that was built on it.
  const isBuiltOn = ancestorsOf(lineage).has(edit.revision);
  const isLater = Date.parse(edit.updatedAt) >= Date.parse(current.updatedAt);
  return isLater && !isBuiltOn ? ifEditWins : { current, past: [...past, edit] };
}
