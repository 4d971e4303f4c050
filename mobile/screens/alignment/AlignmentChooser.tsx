import type { FileAlignment, StationUnit } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { dotted } from "../../services/labels/numberLabels";
import type { OpenedFile } from "../../store/alignmentSlice";
import { ChoiceRow } from "./ChoiceRow";
import { lengthLabel } from "./labels";

interface Props {
  file: OpenedFile;
  unit: StationUnit;
  isBusy: boolean;
  onChoose(alignment: FileAlignment): void;
}

export function AlignmentChooser({ file, unit, isBusy, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<FileAlignment>();
  return (
    <ListPage
      items={file.alignments}
      keyOf={({ name }) => name}
      header={
        <ListRow
          asCard
          icon="file-outline"
          title={t("alignment.choose")}
          detail={dotted(file.name, t("alignment.lines", { count: file.alignments.length }))}
        />
      }
      renderItem={(alignment) => (
        <ChoiceRow
          title={alignment.name}
          detail={lengthLabel(alignment, unit)}
          isChosen={alignment === chosen}
          onPress={() => setChosen(alignment)}
        />
      )}
      empty={null}
      footer={
        <ActionButton
          label={t("common.next")}
          disabled={!chosen}
          isBusy={isBusy}
          onPress={() => chosen && onChoose(chosen)}
        />
      }
    />
  );
}
