import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { linkFollowed, readAlert, selectLink } from "../store/alertSlice";
import { selectLockState } from "../store/lockSlice";
import { findThreadOf } from "../store/messageSlice";
import { showError, toastShown } from "../store/toastSlice";
import type { RouteParams } from "../types/navigation";
import type { Link } from "../types/notifications";

/** Opens what was tapped, in the feed or in a notification, on top of whatever is open. */
export function useAlertLinks(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const link = useAppSelector((state) =>
    selectLockState(state) === "open" ? selectLink(state) : null,
  );

  function open<Name extends keyof RouteParams>(screen: Name, params: RouteParams[Name]): void {
    navigation.dispatch(StackActions.push(screen, params));
  }

  const follow = useEffectEvent(async (tapped: Link): Promise<void> => {
    if (tapped.type === "feed") return open("AlertsScreen", { feed: "pins" });
    const { projectId } = tapped;
    if (tapped.type === "thread")
      return open("ThreadScreen", { projectId, otherId: tapped.otherId });

    // A pin's screen waits for its pin by itself, so it opens at once.
    const isPin = tapped.kind === "qc_fail" || tapped.kind === "new_pin";
    if (isPin) open("PinDetailScreen", { projectId, pinId: tapped.refId });
    const isHere = await dispatch(readAlert(tapped));
    if (isPin) return;
    if (!isHere) return void dispatch(toastShown({ text: t("media.whenOnline"), tone: "error" }));

    const thread = await dispatch(findThreadOf(tapped.refId));
    if (thread) open("ThreadScreen", thread);
    else open("DocumentScreen", { projectId, documentId: tapped.refId });
  });

  useEffect(() => {
    if (!link) return;
    dispatch(linkFollowed());
    follow(link).catch((error) => dispatch(showError(error)));
  }, [dispatch, link]);
}
