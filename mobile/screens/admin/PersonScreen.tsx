import { userChange } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppDialog } from "../../components/AppDialog";
import { FormField } from "../../components/FormField";
import { ListRow } from "../../components/ListRow";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { TEXT } from "../../services/formFields";
import { dotted } from "../../services/labels/numberLabels";
import { changePerson } from "../../store/adminSlice";
import { selectPerson } from "../../store/directorySlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { OnlineForm } from "./OnlineForm";
import { RoleChoice } from "./RoleChoice";

const schema = userChange.omit({ active: true });

export function PersonScreen({ route }: ScreenProps<"PersonScreen">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, displayName, email, role, active } =
    useAppSelector((state) => selectPerson(state, route.params.person.id)) ?? route.params.person;
  const form = useEntryForm({
    schema,
    fields: { displayName: TEXT, role: TEXT },
    start: route.params.person,
    typed: useRestoredDraft<Typed>(),
  });
  const [isAsking, setAsking] = useState(false);
  const task = useTask();

  async function switchActive(): Promise<void> {
    setAsking(false);
    await dispatch(changePerson(id, { displayName, role, active: !active }));
    await dispatch(showSaved(t("common.saved")));
  }

  return (
    <OnlineForm form={form} send={(entries) => changePerson(id, { ...entries, active })}>
      <ListRow
        asCard
        icon="account-hard-hat"
        title={displayName}
        detail={dotted(email, !active && t("admin.deactivated"))}
      />
      <FormField
        form={form}
        name="displayName"
        label={t("admin.fullName")}
        autoCapitalize="words"
        onSubmitEditing={Keyboard.dismiss}
      />
      <RoleChoice value={form.texts.role} onChange={(chosen) => form.setText("role", chosen)} />
      <ActionButton
        outlined
        destroys={active}
        label={active ? t("admin.deactivate") : t("admin.reactivate")}
        isBusy={task.isBusy}
        onPress={() => (active ? setAsking(true) : task.run(switchActive))}
      />
      {isAsking && (
        <AppDialog
          title={t("admin.deactivateTitle", { name: displayName })}
          text={t("admin.deactivateText")}
          action={{
            label: t("admin.deactivate"),
            destroys: true,
            onPress: () => task.run(switchActive),
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </OnlineForm>
  );
}
