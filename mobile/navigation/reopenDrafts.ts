import type { InitialState } from "@react-navigation/native";
import type { Draft } from "../services/draftService";
import type { ProjectParams } from "../types/navigation";

/** The stack that puts the user back in the forms that they had half filled. */
export function stackWithDrafts(drafts: Draft[]): InitialState | undefined {
  if (!drafts[0]) return undefined;
  const { projectId } = (drafts[0].route.params ?? {}) as Partial<ProjectParams>;
  const map = projectId ? [{ name: "ProjectMapScreen", params: { projectId } }] : [];
  return { routes: [{ name: "ProjectsScreen" }, ...map, ...drafts.map(({ route }) => route)] };
}
