import type { Alert } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton";
import { Choices } from "../components/Choices";
import { EmptyState } from "../components/EmptyState";
import type { IconName } from "../components/Icon";
import { ListPage } from "../components/ListPage";
import { ListRow } from "../components/ListRow";
import { useGrowingLimit } from "../hooks/useGrowingLimit";
import { useLoad } from "../hooks/useLoad";
import { useRefresh } from "../hooks/useRefresh";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { useTask } from "../hooks/useTask";
import type { ListedAlert } from "../services/alertService";
import { linkTo } from "../services/announcer";
import { alertLabel } from "../services/labels/alertLabels";
import { shortMomentLabel } from "../services/labels/dateLabels";
import { countLabel, dotted } from "../services/labels/numberLabels";
import {
  linkTapped,
  loadFeed,
  readFeed,
  selectFeed,
  selectUnreadAlerts,
  type Feed,
} from "../store/alertSlice";
import { selectNames, selectProjects } from "../store/directorySlice";
import type { ScreenProps } from "../types/navigation";

const FEEDS: Feed[] = ["important", "pins"];
const ICONS: Record<Alert["kind"], IconName> = {
  qc_fail: "close-circle",
  new_document: "file-document-outline",
  mention: "at",
  new_pin: "map-marker",
};

export function AlertsScreen({ route, navigation }: ScreenProps<"AlertsScreen">): ReactNode {
  const { feed } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alerts = useAppSelector((state) => selectFeed(state, feed));
  const unread = useAppSelector(selectUnreadAlerts);
  const projects = useAppSelector(selectProjects);
  const names = useAppSelector(selectNames);
  const [limit, handleEndReached] = useGrowingLimit(alerts?.length);
  const handleRefresh = useRefresh();
  const task = useTask();
  useLoad(loadFeed, { feed, limit }, ["alert"]);

  function renderAlert({ alert, isRead }: ListedAlert): ReactNode {
    const unreadColour = alert.kind === "qc_fail" ? "fail" : "action";
    return (
      <ListRow
        icon={ICONS[alert.kind]}
        iconColour={isRead ? "muted" : unreadColour}
        overline={isRead ? undefined : t("alerts.unread")}
        title={alertLabel(alert, names[alert.createdBy])}
        detail={dotted(
          projects.find(({ id }) => id === alert.projectId)?.name,
          names[alert.createdBy],
          shortMomentLabel(alert.createdAt),
        )}
        onPress={() => dispatch(linkTapped(linkTo(alert)))}
      />
    );
  }

  return (
    <ListPage
      ruled
      items={alerts}
      keyOf={({ alert }) => alert.id}
      renderItem={renderAlert}
      header={
        <Choices
          label={t("alerts.show")}
          options={FEEDS}
          labelOf={(option) =>
            dotted(t(`alerts.feed.${option}`), unread[option] > 0 && countLabel(unread[option]))
          }
          value={feed}
          onChange={(option) => navigation.setParams({ feed: option })}
        />
      }
      empty={<EmptyState icon="bell-check-outline" text={t(`alerts.empty.${feed}`)} />}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
      footer={
        unread[feed] > 0 && (
          <ActionButton
            icon="check-all"
            label={t("alerts.readAll")}
            onPress={() => task.run(() => dispatch(readFeed(feed)))}
          />
        )
      }
    />
  );
}
