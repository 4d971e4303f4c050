import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountBadge } from "../../components/CountBadge";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { PaneHeading } from "../../components/PaneHeading";
import { SplitView } from "../../components/SplitView";
import { useIsWide } from "../../hooks/useIsWide";
import { useLoad } from "../../hooks/useLoad";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppSelector } from "../../hooks/useStore";
import { labelsOf } from "../../services/labels/recordLabels";
import type { ThreadSummary } from "../../services/messageService";
import { loadThreads, selectThreads } from "../../store/messageSlice";
import type { ScreenProps } from "../../types/navigation";
import { Conversation } from "./Conversation";
import { useThreadNames } from "./useThreadNames";

export function MessagesScreen({ route, navigation }: ScreenProps<"MessagesScreen">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const threads = useAppSelector((state) => selectThreads(state, projectId));
  const [openId, setOpenId] = useState<string | null>(null);
  const nameOf = useThreadNames();
  const isWide = useIsWide();
  const handleRefresh = useRefresh();
  useLoad(loadThreads, projectId, ["message"]);

  function renderThread({ otherId, last, unread }: ThreadSummary): ReactNode {
    return (
      <ListRow
        icon={otherId ? "account-hard-hat" : "account-group"}
        title={nameOf(otherId)}
        detail={
          last
            ? t("messages.from", {
                author: nameOf(last.createdBy),
                text: labelsOf("message").name(last),
              })
            : t("messages.empty")
        }
        end={<CountBadge count={unread} />}
        onPress={() =>
          isWide ? setOpenId(otherId) : navigation.navigate("ThreadScreen", { projectId, otherId })
        }
      />
    );
  }

  const list = (
    <ListPage
      ruled
      items={threads}
      keyOf={({ otherId }) => otherId ?? projectId}
      renderItem={renderThread}
      empty={null}
      onRefresh={handleRefresh}
    />
  );
  if (!isWide) return list;
  return (
    <SplitView before={list}>
      <PaneHeading title={nameOf(openId)} />
      <Conversation key={openId} projectId={projectId} otherId={openId} />
    </SplitView>
  );
}
