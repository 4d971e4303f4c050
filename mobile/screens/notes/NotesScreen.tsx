import type { ReactNode } from "react";
import type { ScreenProps } from "../../types/navigation";
import { NotesPanel } from "./NotesPanel";

export function NotesScreen({ route }: ScreenProps<"NotesScreen">): ReactNode {
  return <NotesPanel projectId={route.params.projectId} />;
}
