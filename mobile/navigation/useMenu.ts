import { CommonActions, useNavigation } from "@react-navigation/native";
import { canAdminister, canManageMembers, canSetAlignment } from "@tackline/rules";
import { useTranslation } from "react-i18next";
import type { IconName } from "../components/Icon";
import type { MenuEntry } from "../components/TopBar";
import { useAppSelector } from "../hooks/useStore";
import { selectActor, selectIsProjectOpen } from "../store/directorySlice";
import type { RouteParams } from "../types/navigation";

interface Destination {
  screen: keyof RouteParams;
  title: string;
  icon: IconName;
  isOffered?: boolean;
}

/** The top bar's menu: the open project's screens, then the app's. */
export function useMenu(currentScreen: string, projectId: string | undefined): MenuEntry[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectActor);
  const isOpen = useAppSelector(
    (state) => projectId !== undefined && selectIsProjectOpen(state, projectId),
  );

  const inProject: Destination[] = [
    { screen: "GalleryScreen", title: t("photos.title"), icon: "image-multiple-outline" },
    { screen: "MixesScreen", title: t("mix.listTitle"), icon: "layers-triple-outline" },
    {
      screen: "MembersScreen",
      title: t("members.title"),
      icon: "account-group-outline",
      isOffered: isOpen && canManageMembers(user, [user.id]),
    },
    {
      screen: "AlignmentSetupScreen",
      title: t("alignment.title"),
      icon: "road-variant",
      isOffered: isOpen && canSetAlignment(user),
    },
  ];
  const anywhere: Destination[] = [
    { screen: "OutboxScreen", title: t("outbox.title"), icon: "tray-arrow-up" },
    {
      screen: "AdminScreen",
      title: t("admin.title"),
      icon: "domain",
      isOffered: canAdminister(user),
    },
    { screen: "SettingsScreen", title: t("settings.title"), icon: "cog-outline" },
  ];

  function entriesFor(destinations: Destination[], params?: object): MenuEntry[] {
    return destinations
      .filter(({ screen, isOffered = true }) => isOffered && screen !== currentScreen)
      .map(({ screen, title, icon }) => ({
        title,
        icon,
        onPress: () => navigation.dispatch(CommonActions.navigate(screen, params)),
      }));
  }

  return [...(projectId ? entriesFor(inProject, { projectId }) : []), ...entriesFor(anywhere)];
}
