import { useNavigation, useRoute } from "@react-navigation/native";
import type { LatLon } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Page } from "../../components/Page";
import { useDraft, useRestoredDraft } from "../../hooks/useDraft";
import type { EntryForm } from "../../hooks/useEntryForm";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { savedLabel } from "../../services/labels/pinLabels";
import { coordinatesLabel, placeLabel, weakFixLabel } from "../../services/labels/placeLabels";
import { selectStationUnit } from "../../store/alignmentSlice";
import { savePin, type PinContent } from "../../store/pinSlice";
import type { ScreenProps } from "../../types/navigation";
import { StationDialog } from "../map/StationDialog";
import { FormPhotos } from "../photos/FormPhotos";

type FormScreenProps = ScreenProps<"PoiFormScreen">;

interface Props<Name extends string, Output> {
  form: EntryForm<Name, Output>;
  toContent(values: Output): PinContent;
  saveLabel: string;
  children: ReactNode;
}

/** What the forms of all pin types share: the place, the draft, the GPS warning and the save. */
export function PinForm<Name extends string, Output>({
  form,
  toContent,
  saveLabel,
  children,
}: Props<Name, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<FormScreenProps["navigation"]>();
  const {
    projectId,
    pinId,
    place,
    editing,
    captures = [],
  } = useRoute<FormScreenProps["route"]>().params;
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const unit = useAppSelector((state) => selectStationUnit(state, projectId));
  const isRestored = useRestoredDraft() !== undefined;
  const [firstPlace] = useState(place);
  const [dialog, setDialog] = useState<"station" | "weakFix" | null>(null);
  const isChanged = isRestored || form.isChanged || place !== firstPlace || captures.length > 0;
  const draft = useDraft({ texts: form.texts, units: form.units }, isChanged);
  const task = useTask();

  async function save(values: Output): Promise<void> {
    setDialog(null);
    // Saving what was only read would beat someone else's real edit.
    if (editing && !isChanged) return draft.leaveSaved(savedLabel(editing));
    const pin = await dispatch(
      savePin({ id: pinId, projectId, place, editing, captures, ...toContent(values) }),
    );
    await draft.leaveSaved(savedLabel(pin));
  }

  function handleSave(): Promise<void> {
    return task.run(() => form.submit(place.weakFix ? () => setDialog("weakFix") : save));
  }

  function handlePlace({ lat, lon }: LatLon): void {
    navigation.setParams({ place: { lat, lon } });
  }

  return (
    <Page footer={<ActionButton label={saveLabel} isBusy={task.isBusy} onPress={handleSave} />}>
      <ListRow
        asCard
        icon="map-marker"
        title={placeLabel(place, stationing)}
        detail={coordinatesLabel(place)}
        accessibilityHint={stationing ? t("station.set") : undefined}
        end={stationing && <Icon name="pencil-outline" colour="action" />}
        onPress={stationing ? () => setDialog("station") : undefined}
      />
      {children}
      <FormPhotos ownerId={pinId} />
      {draft.leaveDialog}
      {dialog === "station" && (
        <StationDialog
          title={t("station.set")}
          actionLabel={t("common.done")}
          stationing={stationing}
          unit={unit}
          start={stationing?.locate(place) ?? {}}
          onFound={handlePlace}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === "weakFix" && (
        <AppDialog
          title={t("pin.weakFixTitle")}
          text={weakFixLabel(place.weakFix?.accuracyMetres ?? null, unit)}
          action={{ label: t("pin.saveAnyway"), onPress: () => task.run(() => form.submit(save)) }}
          onDismiss={() => setDialog(null)}
        >
          {stationing && (
            <ActionButton outlined label={t("station.set")} onPress={() => setDialog("station")} />
          )}
        </AppDialog>
      )}
    </Page>
  );
}
