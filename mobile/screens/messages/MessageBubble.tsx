import { useNavigation } from "@react-navigation/native";
import type { Message } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { commonStyles } from "../../constants/styles";
import { palette, space } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useStore";
import { timeLabel } from "../../services/labels/dateLabels";
import type { AppState } from "../../store";
import { selectActor, selectNames } from "../../store/directorySlice";
import { selectHasSignal, selectSyncState } from "../../store/syncSlice";
import type { Navigation } from "../../types/navigation";
import { Thumbnail } from "../photos/Thumbnail";

type SyncState = ReturnType<typeof selectSyncState>;

const ICONS: Record<SyncState, IconName> = {
  synced: "check",
  pending: "clock-outline",
  failed: "alert-circle",
};

/** A message is not sent until its photo is. */
function selectMessageState(state: AppState, { id, photoId }: Message): SyncState {
  const own = selectSyncState(state, id);
  return own === "synced" && photoId ? selectSyncState(state, photoId) : own;
}

export function MessageBubble({ message }: { message: Message }): ReactNode {
  const { projectId, photoId, text, createdBy, createdAt, mentionIds } = message;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const user = useAppSelector(selectActor);
  const names = useAppSelector(selectNames);
  const hasSignal = useAppSelector(selectHasSignal);
  const syncState = useAppSelector((state) => selectMessageState(state, message));
  const isMine = createdBy === user.id;
  const colour = isMine ? "surface" : "ink";
  const statuses = {
    synced: timeLabel(createdAt),
    pending: hasSignal ? t("messages.sending") : t("messages.waiting"),
    failed: t("sync.state.failed"),
  };

  return (
    <View
      style={[
        commonStyles.card,
        styles.bubble,
        isMine && styles.mine,
        mentionIds.includes(user.id) && styles.mentionsMe,
      ]}
    >
      {!isMine && (
        <AppText size="small" bold>
          {names[createdBy]}
        </AppText>
      )}
      {photoId && (
        <Thumbnail
          photoId={photoId}
          label={t("pin.type.photo")}
          style={styles.photo}
          onPress={() => navigation.navigate("PhotoScreen", { projectId, photoId })}
        />
      )}
      {text !== "" && (
        <AppText selectable colour={colour}>
          {text}
        </AppText>
      )}
      <View style={styles.status}>
        {isMine && <Icon name={ICONS[syncState]} colour={colour} size={16} />}
        <AppText size="small" colour={colour}>
          {statuses[syncState]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "84%",
    gap: space.tight,
    padding: space.medium,
    marginVertical: space.tight,
  },
  mine: { alignSelf: "flex-end", backgroundColor: palette.action, borderColor: palette.action },
  mentionsMe: { borderColor: palette.waiting, borderLeftWidth: 6 },
  photo: { width: 230, maxWidth: "100%", aspectRatio: 1.5 },
  status: { flexDirection: "row", alignItems: "center", gap: space.tight },
});
