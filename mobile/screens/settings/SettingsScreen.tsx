import type { UnitSystem } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { Choices } from "../../components/Choices";
import { Icon } from "../../components/Icon";
import { LanguageRow } from "../../components/LanguageRow";
import { ListRow } from "../../components/ListRow";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { SwitchRow } from "../../components/SwitchRow";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { dotted, unitLabel } from "../../services/labels/numberLabels";
import { selectCompany, selectUser } from "../../store/directorySlice";
import { selectHasBiometrics, selectUsesBiometrics, switchBiometrics } from "../../store/lockSlice";
import { signOut } from "../../store/sessionSlice";
import { changeLanguage, changeUnits, selectUnits } from "../../store/settingsSlice";
import { selectPendingCount } from "../../store/syncSlice";
import type { ScreenProps } from "../../types/navigation";
import { SyncStatusCard } from "./SyncStatusCard";

const UNIT_SYSTEMS: UnitSystem[] = ["us", "metric"];

function unitsLabel(system: UnitSystem): string {
  return dotted(unitLabel("density", system), unitLabel("length", system));
}

export function SettingsScreen({ navigation }: ScreenProps<"SettingsScreen">): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const units = useAppSelector(selectUnits);
  const hasBiometrics = useAppSelector(selectHasBiometrics);
  const usesBiometrics = useAppSelector(selectUsesBiometrics);
  const count = useAppSelector((state) => selectPendingCount(state));
  const [isSigningOut, setSigningOut] = useState(false);
  const chevron = <Icon name="chevron-right" colour="muted" />;

  return (
    <Page>
      {user && (
        <ListRow
          asCard
          icon="account-hard-hat"
          overline={company?.name}
          title={user.displayName}
          detail={dotted(t(`role.${user.role}`), user.email)}
        />
      )}
      <SyncStatusCard />
      <Section>
        <ListRow
          icon="tray-arrow-up"
          title={t("outbox.title")}
          end={chevron}
          onPress={() => navigation.navigate("OutboxScreen")}
        />
        <LanguageRow
          value={i18n.language}
          onChange={(language) => dispatch(changeLanguage(language))}
        />
      </Section>
      <Choices
        label={t("settings.units")}
        options={UNIT_SYSTEMS}
        labelOf={unitsLabel}
        value={units}
        onChange={(system) => dispatch(changeUnits(system))}
      />
      <Section title={t("settings.security")}>
        <ListRow
          icon="dialpad"
          title={t("settings.changePin")}
          end={chevron}
          onPress={() => navigation.navigate("ChangePasscodeScreen")}
        />
        {hasBiometrics && (
          <SwitchRow
            icon="fingerprint"
            title={t("lock.biometrics")}
            isOn={usesBiometrics}
            onChange={(isOn) => dispatch(switchBiometrics(isOn))}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t("password.title")}
          end={chevron}
          onPress={() => navigation.navigate("PasswordScreen")}
        />
      </Section>
      <ActionButton
        outlined
        destroys
        icon="logout"
        label={t("settings.signOut")}
        onPress={() => setSigningOut(true)}
      />
      {isSigningOut && (
        <AppDialog
          title={t("settings.signOutTitle")}
          text={count > 0 ? t("settings.signOutPending", { count }) : t("settings.signOutText")}
          action={{
            label: t("settings.signOut"),
            destroys: true,
            onPress: () => dispatch(signOut(null)),
          }}
          onDismiss={() => setSigningOut(false)}
        />
      )}
    </Page>
  );
}
