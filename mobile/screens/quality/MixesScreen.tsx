import { isForemanOrOffice, type Mix } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as newId } from "uuid";
import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { Icon } from "../../components/Icon";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { useMixes } from "../../hooks/useMixes";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppSelector } from "../../hooks/useStore";
import { mixDetail } from "../../services/labels/testLabels";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { selectUnits } from "../../store/settingsSlice";
import type { ScreenProps } from "../../types/navigation";

export function MixesScreen({ route, navigation }: ScreenProps<"MixesScreen">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const mixes = useMixes(projectId);
  const units = useAppSelector(selectUnits);
  const mayEdit = useAppSelector(
    (state) => selectIsProjectOpen(state, projectId) && isForemanOrOffice(selectActor(state)),
  );
  const refresh = useRefresh();

  function handleOpen(editing?: Mix): void {
    navigation.navigate("MixFormScreen", { projectId, mixId: editing?.id ?? newId(), editing });
  }

  return (
    <ListPage
      items={mixes}
      keyOf={({ id }) => id}
      renderItem={(mix) => (
        <ListRow
          asCard
          title={mix.name}
          detail={mixDetail(mix, units)}
          end={mayEdit && <Icon name="pencil-outline" colour="action" />}
          onPress={mayEdit ? () => handleOpen(mix) : undefined}
        />
      )}
      empty={<EmptyState icon="layers-triple-outline" text={t("mix.empty")} />}
      footer={mayEdit && <ActionButton icon="plus" label={t("mix.add")} onPress={handleOpen} />}
      onRefresh={refresh}
    />
  );
}
