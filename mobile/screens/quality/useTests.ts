import type { ReviewedTest } from "@tackline/rules";
import { useEffect, useId, useState } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { TestFilter } from "../../services/testFilterService";
import { selectProject } from "../../store/directorySlice";
import {
  LATEST_SHIFT,
  loadTests,
  selectTestsView,
  viewClosed,
  type ViewKey,
} from "../../store/qualitySlice";

// More than a busy shift, so that a shift's chart is whole from the start.
const PAGE_SIZE = 500;

interface FilteredList {
  view: ViewKey;
  /** Both are undefined while they load. */
  tests: ReviewedTest[] | undefined;
  latestDay: string | undefined;
  hasEarlier: boolean;
  filter: TestFilter;
  changeFilter(changes: TestFilter): void;
  showEarlier(): void;
}

/** A project's tests under a filter, which starts at the latest shift. */
export function useTests(projectId: string): FilteredList {
  const dispatch = useAppDispatch();
  const viewId = useId();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const [filter, setFilter] = useState<TestFilter>({ day: LATEST_SHIFT });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    tests,
    latestDay,
    hasEarlier = false,
  } = useAppSelector((state) => selectTestsView(state, viewId));
  useLoad(loadTests, project ? { project, viewId, filter, limit } : null, ["pin"]);
  useEffect(() => () => void dispatch(viewClosed(viewId)), [dispatch, viewId]);

  return {
    view: { projectId, viewId },
    tests,
    latestDay,
    hasEarlier,
    filter: { ...filter, day: filter.day === LATEST_SHIFT ? latestDay : filter.day },
    changeFilter(changes) {
      setFilter({ ...filter, ...changes });
      setLimit(PAGE_SIZE);
    },
    showEarlier() {
      if (tests && hasEarlier) setLimit(tests.length + PAGE_SIZE);
    },
  };
}
