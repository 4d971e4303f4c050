import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { LotCard } from "../../components/LotCard";
import { Placeholder } from "../../components/Placeholder";
import { Section } from "../../components/Section";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { dotted } from "../../services/labels/numberLabels";
import { loadLotFigures, selectTestsView, type ViewKey } from "../../store/qualitySlice";

/** Folded at first, so that the tests stay near the top and whole lots are read only on demand. */
export function LotFiguresSection({ view, lots }: { view: ViewKey; lots: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const figures = useAppSelector((state) => selectTestsView(state, view.viewId).lots);
  useLoad(loadLotFigures, isOpen ? { ...view, lots } : null, ["pin"]);

  if (lots.length === 0) return null;
  return (
    <>
      <Section>
        <ListRow
          aria-expanded={isOpen}
          icon="sigma"
          title={t("lots.title")}
          detail={dotted(...lots.map((lot) => t("tests.lot", { lot })))}
          end={<Icon name={isOpen ? "chevron-up" : "chevron-down"} />}
          onPress={() => setOpen(!isOpen)}
        />
      </Section>
      {isOpen && (
        <>
          {figures?.map((part, index) => <LotCard key={index} figures={part} />) ?? (
            <Placeholder cards={1} />
          )}
          <AppText size="small" colour="muted">
            {t("lots.method")}
          </AppText>
        </>
      )}
    </>
  );
}
