import type { Mix } from "@tackline/rules";
import { loadMixes, selectMixes } from "../store/mixSlice";
import { useLoad } from "./useLoad";
import { useAppSelector } from "./useStore";

/** Undefined while they load. */
export function useMixes(projectId: string): Mix[] | undefined {
  useLoad(loadMixes, projectId, ["mix"]);
  return useAppSelector((state) => selectMixes(state, projectId));
}
