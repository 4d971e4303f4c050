import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../components/AppDialog";
import { dropDraft, dropFilesOfDraft, keepDraft, selectDraftContent } from "../store/draftSlice";
import { showError, showSaved } from "../store/toastSlice";
import { useAppDispatch, useAppSelector } from "./useStore";

interface DraftKeeper {
  /** Render this. It asks before the screen is left with unsaved changes. */
  leaveDialog: ReactNode;
  /** Call once the form is saved. The screen can then be left without a question. */
  finish(): Promise<void>;
  /** Finishes, says so, and goes back. */
  leaveSaved(toast: string): Promise<void>;
}

/** What this screen held when the app last died, if it was reopened for that reason. */
export function useRestoredDraft<Content>(): Content | undefined {
  const { key } = useRoute();
  return useAppSelector((state) => selectDraftContent(state, key)) as Content | undefined;
}

/**
 * Stores `content` with the screen's route while `isChanged`, so that the next start reopens it.
 * While there is a `stepBack`, Back calls that and the screen stays.
 */
export function useDraft(content: unknown, isChanged: boolean, stepBack?: () => void): DraftKeeper {
  const { t } = useTranslation();
  const { key, name, params } = useRoute();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFinished = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const draftJson = isChanged ? JSON.stringify({ route: { key, name, params }, content }) : null;

  useEffect(() => {
    if (isFinished.current) return;
    dispatch(draftJson ? keepDraft(JSON.parse(draftJson)) : dropDraft(key)).catch((error) =>
      dispatch(showError(error)),
    );
  }, [dispatch, draftJson, key]);

  usePreventRemove(isChanged || stepBack !== undefined, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else if (stepBack) stepBack();
    else setLeaving(data.action);
  });

  async function finish(): Promise<void> {
    isFinished.current = true;
    await dispatch(dropDraft(key));
  }

  async function handleDiscard(action: NavigationAction): Promise<void> {
    setLeaving(null);
    await finish();
    await dispatch(dropFilesOfDraft(draftJson ?? ""));
    navigation.dispatch(action);
  }

  async function leaveSaved(toast: string): Promise<void> {
    await finish();
    await dispatch(showSaved(toast));
    if (navigation.isFocused()) navigation.goBack();
  }

  const leaveDialog = leaving && (
    <AppDialog
      title={t("draft.leaveTitle")}
      text={t("draft.leaveText")}
      action={{ label: t("common.discard"), destroys: true, onPress: () => handleDiscard(leaving) }}
      dismissLabel={t("draft.stay")}
      onDismiss={() => setLeaving(null)}
    />
  );
  return { leaveDialog, finish, leaveSaved };
}
