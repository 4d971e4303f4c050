import { useEffect } from "react";
import type { Topic } from "../services/events";
import type { Thunk } from "../store";
import { selectChangeCount } from "../store/syncSlice";
import { showError } from "../store/toastSlice";
import { useAppStore } from "./useStore";

/**
 * Dispatches `load(query)` now, and again whenever the query or one of the topics changes.
 * The query is plain data, compared by value. A null query loads nothing.
 */
export function useLoad<Query>(
  load: (query: Query) => Thunk,
  query: Query | null,
  topics: Topic[],
): void {
  const store = useAppStore();
  const queryJson = query === null ? null : JSON.stringify(query);
  const topicsJson = JSON.stringify(topics);

  useEffect(() => {
    if (queryJson === null) return;
    const thunk = load(JSON.parse(queryJson));
    const watched: Topic[] = JSON.parse(topicsJson);
    let changesSeen = -1;

    function loadIfChanged(): void {
      const changes = selectChangeCount(store.getState(), watched);
      if (changes <= changesSeen) return;
      changesSeen = changes;
      store.dispatch(thunk).catch((error) => store.dispatch(showError(error)));
    }

    loadIfChanged();
    // Selecting the count would render the screen once more, with what it already shows.
    return store.subscribe(loadIfChanged);
  }, [store, load, queryJson, topicsJson]);
}
