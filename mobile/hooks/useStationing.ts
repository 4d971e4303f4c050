import type { Stationing } from "@tackline/rules";
import { loadAlignment, selectStationing } from "../store/alignmentSlice";
import { useLoad } from "./useLoad";
import { useAppSelector } from "./useStore";

/** Null while the project has no alignment. */
export function useStationing(projectId: string): Stationing | null {
  useLoad(loadAlignment, projectId, ["alignment"]);
  return useAppSelector((state) => selectStationing(state, projectId));
}
