import { useEffect } from "react";
import type { Topic } from "../services/events";
import type { Thunk } from "../store";
import { selectChangeCount } from "../store/syncSlice";
import { showError } from "../store/toastSlice";
import { useAppDispatch, useAppSelector } from "./useStore";

/**
 * Dispatches `load(query)` now, and again whenever the query or one of the topics changes.
 * The query is plain data, compared by value. A null query loads nothing.
 */
export function useLoad<Query>(
  load: (query: Query) => Thunk,
  query: Query | null,
  topics: Topic[],
): void {
  const dispatch = useAppDispatch();
  const changeCount = useAppSelector((state) => selectChangeCount(state, topics));
  const queryJson = query === null ? null : JSON.stringify(query);

  useEffect(() => {
    if (queryJson === null) return;
    dispatch(load(JSON.parse(queryJson))).catch((error) => dispatch(showError(error)));
  }, [dispatch, load, queryJson, changeCount]);
}
