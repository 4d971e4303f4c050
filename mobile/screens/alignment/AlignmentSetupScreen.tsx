import type { ReactNode } from "react";
import { LoadingPage } from "../../components/LoadingPage";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { loadAlignment, selectAlignment, selectStationUnit } from "../../store/alignmentSlice";
import type { ScreenProps } from "../../types/navigation";
import { AlignmentForm } from "./AlignmentForm";

export function AlignmentSetupScreen({
  route,
  navigation,
}: ScreenProps<"AlignmentSetupScreen">): ReactNode {
  const { projectId } = route.params;
  const alignment = useAppSelector((state) => selectAlignment(state, projectId));
  const unit = useAppSelector((state) => selectStationUnit(state, projectId));
  useLoad(loadAlignment, projectId, []);

  if (alignment === undefined) return <LoadingPage />;
  return (
    <AlignmentForm
      projectId={projectId}
      saved={alignment}
      savedUnit={unit}
      onSaved={navigation.goBack}
    />
  );
}
