import {
  recordKey,
  type Edit,
  type Entity,
  type RecordChange,
  type Records,
} from "@tackline/rules";

/** A record as it is now, and as people last knew it. A new record has no `known`. */
export interface News<R> {
  known: R | undefined;
  current: R;
}

export interface ProjectNews {
  pins: News<Records["pin"]>[];
  documents: Records["document"][];
  messages: Records["message"][];
}

export function onlyNew<R>(news: News<R>[]): R[] {
  return news.filter(({ known }) => !known).map(({ current }) => current);
}

/** What people should hear of. Work sent again after a restore was news the first time. */
export function newsIn(changes: RecordChange[], edits: Edit[]): ProjectNews {
  const resent = edits.filter((edit) => edit.resent);
  const resentRevisions = new Set(resent.map(({ id }) => id));
  const lastResent = new Map(
    resent.map(({ entity, record }) => [recordKey(entity, record.id), record]),
  );

  function newsOf<E extends Entity>(entity: E): News<Records[E]>[] {
    const news = changes
      .filter((change) => change.entity === entity)
      .map(({ before, after: { current } }) => ({
        known: lastResent.get(recordKey(entity, current.id)) ?? before?.current,
        current,
        hasChanged: current.revision !== before?.current.revision,
      }))
      .filter(({ current, hasChanged }) => hasChanged && !current.deleted)
      .filter(({ current }) => !resentRevisions.has(current.revision));
    return news.map(({ known, current }) => ({ known, current }) as News<Records[E]>);
  }

  return {
    pins: newsOf("pin"),
    documents: onlyNew(newsOf("document")),
    messages: onlyNew(newsOf("message")),
  };
}
