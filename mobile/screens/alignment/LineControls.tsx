import type { Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { Columns } from "../../components/Columns";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { commonStyles } from "../../constants/styles";
import { dotted } from "../../services/labels/numberLabels";
import { rangeOf } from "./labels";
import { NO_LINE, pointsOf, type Line } from "./line";
import type { Importer } from "./useImport";

interface Props {
  line: Line;
  /** Null until the line is long enough to save. */
  stationing: Stationing | null;
  importer: Importer;
  onChange(line: Line): void;
}

/** What the line is, and the ways to get another. */
export function LineControls({ line, stationing, importer, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {stationing ? (
        <ListRow
          asCard
          icon="road-variant"
          overline={line.name}
          title={t("alignment.range", rangeOf(stationing))}
          detail={dotted(t("alignment.points", { count: pointsOf(line).length }), line.system)}
        />
      ) : (
        <Notice text={t("alignment.intro")} />
      )}
      {line.kind === "drawn" && (
        <ActionButton
          outlined
          icon="swap-horizontal"
          label={t("alignment.reverse")}
          onPress={() => onChange({ ...line, points: [...line.points].reverse() })}
        />
      )}
      <Columns>
        <ActionButton
          outlined
          label={t("alignment.import")}
          isBusy={importer.isBusy}
          onPress={importer.start}
          style={commonStyles.grow}
        />
        {line.kind === "tapped" ? (
          <ActionButton
            outlined
            icon="undo"
            label={t("alignment.undo")}
            disabled={line.points.length === 0}
            onPress={() => onChange({ ...line, points: line.points.slice(0, -1) })}
            style={commonStyles.grow}
          />
        ) : (
          <ActionButton
            outlined
            label={t("alignment.tapPoints")}
            onPress={() => onChange(NO_LINE)}
            style={commonStyles.grow}
          />
        )}
      </Columns>
    </>
  );
}
