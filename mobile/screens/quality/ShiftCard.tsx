import type { ReactNode } from "react";
import { ListRow } from "../../components/ListRow";
import { useAppSelector } from "../../hooks/useStore";
import { shiftName, shiftSpanLabel } from "../../services/labels/shiftLabels";
import { selectProject } from "../../store/directorySlice";

export function ShiftCard({ projectId, day }: { projectId: string; day: string }): ReactNode {
  const project = useAppSelector((state) => selectProject(state, projectId));
  return (
    <ListRow
      asCard
      icon="calendar"
      title={shiftName(day)}
      detail={project && shiftSpanLabel(day, project)}
    />
  );
}
