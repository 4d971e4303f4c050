import { useNavigation } from "@react-navigation/native";
import { canEdit } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { Columns } from "../../components/Columns";
import { CoreResult } from "../../components/CoreResult";
import { EmptyState } from "../../components/EmptyState";
import { FactGrid } from "../../components/FactGrid";
import { GaugeResult } from "../../components/GaugeResult";
import { ListRow } from "../../components/ListRow";
import { LoadingPage } from "../../components/LoadingPage";
import { Page } from "../../components/Page";
import { PIN_ICONS } from "../../constants/pins";
import { useLoad } from "../../hooks/useLoad";
import { useOpenPinForm } from "../../hooks/useOpenPinForm";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { pinName, testFacts } from "../../services/labels/pinLabels";
import { coordinatesLabel, placeLabel } from "../../services/labels/placeLabels";
import { selectActor, selectIsProjectOpen, selectNames } from "../../store/directorySlice";
import { deletePin, loadPinDetail, selectPinDetail } from "../../store/pinSlice";
import { selectUnits } from "../../store/settingsSlice";
import type { Navigation, PinParams } from "../../types/navigation";
import { Byline } from "../Byline";
import { DeleteButton } from "../DeleteButton";
import { PinAttachments } from "./PinAttachments";
import { PinHistory } from "./PinHistory";
import { RetestLinks } from "./RetestLinks";

interface Props extends PinParams {
  onOpenPin(pinId: string): void;
  onDeleted(): void;
}

export function PinDetail({ projectId, pinId, onOpenPin, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const detail = useAppSelector((state) => selectPinDetail(state, pinId));

  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const user = useAppSelector(selectActor);
  const names = useAppSelector(selectNames);
  const units = useAppSelector(selectUnits);
  const { openEdit } = useOpenPinForm();
  useLoad(loadPinDetail, pinId, ["pin", "history"]);

  if (!detail) return <LoadingPage />;
  const { pin, history } = detail;
  if (!pin) return <EmptyState icon="cloud-sync-outline" text={t("common.notHereYet")} />;
  if (pin.deleted)
    return (
      <EmptyState
        icon="map-marker-remove-outline"
        text={t("pin.wasDeleted", { name: pinName(pin) })}
      />
    );
  const mayEdit = isOpen && canEdit(user, pin);

  return (
    <Page
      footer={
        mayEdit && (
          <ActionButton
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => openEdit(pin)}
          />
        )
      }
    >
      <ListRow
        asCard
        icon={PIN_ICONS[pin.type]}
        iconColour={pin.type}
        overline={pin.title}
        title={placeLabel(pin, stationing)}
        detail={coordinatesLabel(pin)}
      />
      {pin.gauge && <GaugeResult numbers={pin.gauge} units={units} />}
      {pin.core && <CoreResult core={pin.core} />}
      <RetestLinks pin={pin} onOpenPin={onOpenPin} />
      <FactGrid facts={testFacts(pin, units)} />
      <PinAttachments projectId={projectId} pinId={pinId} />
      <Byline record={pin} />
      <PinHistory pin={pin} history={history} names={names} units={units} />
      {mayEdit && (
        <Columns>
          <ActionButton
            outlined
            icon="cursor-move"
            label={t("pin.move")}
            onPress={() => navigation.popTo("ProjectMapScreen", { projectId, moving: pin })}
          />
          <DeleteButton
            name={pinName(pin)}
            onDelete={() => dispatch(deletePin(pin))}
            onDeleted={onDeleted}
          />
        </Columns>
      )}
    </Page>
  );
}
