import type { Message } from "@tackline/rules";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { Footer } from "../../components/Footer";
import { Notice } from "../../components/Notice";
import { Placeholder } from "../../components/Placeholder";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useIsOnScreen } from "../../hooks/useIsOnScreen";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { dayLabel } from "../../services/labels/dateLabels";
import type { Thread } from "../../services/messageService";
import { selectIsProjectOpen, selectTeammates } from "../../store/directorySlice";
import { loadMessages, markRead, selectMessages, watchThread } from "../../store/messageSlice";
import { showError } from "../../store/toastSlice";
import { Composer } from "./Composer";
import { MessageBubble } from "./MessageBubble";

export function Conversation({ projectId, otherId }: Thread): ReactNode {
  const thread = { projectId, otherId };
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  const messages = useAppSelector((state) => selectMessages(state, thread));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const hasReader = useAppSelector(
    (state) =>
      otherId === null || selectTeammates(state, projectId).some(({ id }) => id === otherId),
  );
  const isOnScreen = useIsOnScreen();
  const [limit, handleEndReached] = useGrowingLimit(messages?.length);
  const seq = messages?.find((message) => message.seq !== null)?.seq;
  useLoad(loadMessages, { ...thread, limit }, ["message"]);
  useLoad(markRead, isOnScreen && seq ? { ...thread, seq } : null, []);

  useEffect(() => {
    if (!isOnScreen) return;
    const watch = (open: Thread | null): void =>
      void dispatch(watchThread(open)).catch((error) => dispatch(showError(error)));
    watch({ projectId, otherId });
    return () => watch(null);
  }, [dispatch, isOnScreen, otherId, projectId]);

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    const earlier = messages?.[index + 1];
    const day = dayLabel(item.createdAt);
    return (
      <View style={commonStyles.column}>
        {(!earlier || dayLabel(earlier.createdAt) !== day) && (
          <AppText role="heading" size="small" colour="muted" style={styles.day}>
            {day}
          </AppText>
        )}
        <MessageBubble message={item} />
      </View>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={commonStyles.fill}
    >
      {messages?.length ? (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={renderMessage}
          contentContainerStyle={styles.messages}
          onEndReached={handleEndReached}
        />
      ) : (
        <View style={[commonStyles.fill, styles.messages]}>
          {messages ? (
            <EmptyState icon="message-outline" text={t("messages.empty")} />
          ) : (
            <Placeholder />
          )}
        </View>
      )}
      <Footer>
        {isOpen && hasReader ? (
          <Composer {...thread} />
        ) : (
          <Notice text={isOpen ? t("messages.readerLeft") : t("projects.readOnly")} />
        )}
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  messages: { padding: space.medium },
  day: { textAlign: "center", paddingVertical: space.small },
});
