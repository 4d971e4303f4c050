import type { ReactNode } from "react";
import type { ScreenProps } from "../../types/navigation";
import { TestsPanel } from "./TestsPanel";

export function TestsScreen({ route, navigation }: ScreenProps<"TestsScreen">): ReactNode {
  const { projectId } = route.params;
  return (
    <TestsPanel
      projectId={projectId}
      onOpenPin={(pinId) => navigation.navigate("PinDetailScreen", { projectId, pinId })}
    />
  );
}
