import { passwordChange } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "../../components/FormField";
import { ListRow } from "../../components/ListRow";
import { Page } from "../../components/Page";
import { useEntryForm } from "../../hooks/useEntryForm";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { TEXT } from "../../services/formFields";
import { selectUser } from "../../store/directorySlice";
import { changePassword } from "../../store/settingsSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { OnlineAction } from "../admin/OnlineAction";

const SECRET = {
  secureTextEntry: true,
  autoComplete: "new-password",
  autoCapitalize: "none",
} as const;

/** Unlike other forms it keeps no draft, which would put the password in the database. */
export function PasswordScreen({ navigation }: ScreenProps<"PasswordScreen">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useEntryForm({ schema: passwordChange, fields: { password: TEXT, repeated: TEXT } });
  const task = useTask();

  async function save({ password }: { password: string }): Promise<void> {
    if (form.texts.repeated !== password) return form.setError("repeated", t("password.differs"));
    await dispatch(changePassword(password));
    await dispatch(showSaved(t("common.saved")));
    navigation.goBack();
  }

  function handleSave(): Promise<void> {
    return task.run(() => form.submit(save));
  }

  return (
    <Page
      footer={<OnlineAction label={t("common.save")} isBusy={task.isBusy} onPress={handleSave} />}
    >
      <ListRow
        asCard
        icon="key-outline"
        title={user?.displayName ?? ""}
        detail={t("password.intro")}
      />
      <FormField form={form} name="password" label={t("password.new")} autoFocus {...SECRET} />
      <FormField
        form={form}
        name="repeated"
        label={t("password.repeat")}
        onSubmitEditing={handleSave}
        {...SECRET}
      />
    </Page>
  );
}
