import { useNavigation } from "@react-navigation/native";
import { limits } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { Touchable } from "../../components/Touchable";
import { corners, palette, space, TOUCH_SIZE, typeScale } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { completeMention, mentionCandidates } from "../../services/mentions";
import type { Thread } from "../../services/messageService";
import { selectTeammates } from "../../store/directorySlice";
import { selectTyping, sendMessage, typeMessage } from "../../store/messageSlice";
import type { Navigation } from "../../types/navigation";

export function Composer(thread: Thread): ReactNode {
  const { projectId, otherId } = thread;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectTyping(state, thread));
  const teammates = useAppSelector((state) => selectTeammates(state, projectId));
  const task = useTask();
  const candidates = mentionCandidates(
    text,
    teammates.filter(({ id }) => otherId === null || id === otherId),
  );
  const isTooLong = text.length > limits.textLength;

  function handleText(typed: string): void {
    void dispatch(typeMessage(thread, typed));
  }

  async function handleSend(): Promise<void> {
    await dispatch(sendMessage(thread, text));
    handleText("");
  }

  return (
    <>
      {candidates.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="always" style={styles.candidates}>
          {candidates.map((person) => (
            <ListRow
              key={person.id}
              icon="at"
              title={person.displayName}
              onPress={() => handleText(completeMention(text, person))}
            />
          ))}
        </ScrollView>
      )}
      {isTooLong && (
        <AppText role="alert" size="small" colour="fail" bold>
          {t("invalid.tooLong", { limit: limits.textLength })}
        </AppText>
      )}
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          colour="action"
          label={t("photos.add")}
          onPress={() =>
            navigation.navigate("CameraScreen", { projectId, purpose: { type: "chat", otherId } })
          }
        />
        <TextInput
          multiline
          aria-label={t("messages.field")}
          placeholder={t("messages.field")}
          placeholderTextColor={palette.muted}
          style={styles.input}
          value={text}
          onChangeText={handleText}
        />
        <Touchable
          aria-label={t("messages.send")}
          disabled={text.trim() === "" || isTooLong}
          style={styles.send}
          onPress={() => task.run(handleSend)}
        >
          <Icon name="send" colour="surface" />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  candidates: { maxHeight: 2.5 * TOUCH_SIZE },
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.tight },
  input: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    maxHeight: 2 * TOUCH_SIZE,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    fontSize: typeScale.body,
    color: palette.ink,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  send: { alignItems: "center", backgroundColor: palette.action, borderRadius: corners.control },
});
