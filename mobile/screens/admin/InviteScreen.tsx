import { invitation } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FormField } from "../../components/FormField";
import { LanguageRow } from "../../components/LanguageRow";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useAppSelector } from "../../hooks/useStore";
import { TEXT } from "../../services/formFields";
import { invitePerson } from "../../store/adminSlice";
import { selectCompany } from "../../store/directorySlice";
import { OnlineForm } from "./OnlineForm";
import { RoleChoice } from "./RoleChoice";

const FIELDS = { displayName: TEXT, email: TEXT, role: TEXT, language: TEXT };

export function InviteScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const company = useAppSelector(selectCompany);
  const form = useEntryForm({
    schema: invitation,
    fields: FIELDS,
    start: { role: "crew", language: i18n.language },
    typed: useRestoredDraft<Typed>(),
  });
  return (
    <OnlineForm
      form={form}
      send={invitePerson}
      saveLabel={t("admin.sendInvitation")}
      savedText={t("admin.invited")}
    >
      <ListRow
        asCard
        icon="account-plus-outline"
        title={company?.name ?? ""}
        detail={t("admin.inviteIntro", { domain: company?.domain })}
      />
      <FormField
        form={form}
        name="displayName"
        label={t("admin.fullName")}
        autoCapitalize="words"
        autoFocus
      />
      <FormField
        form={form}
        name="email"
        label={t("signIn.email")}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={Keyboard.dismiss}
      />
      <RoleChoice value={form.texts.role} onChange={(role) => form.setText("role", role)} />
      <Section>
        <LanguageRow
          value={form.texts.language}
          onChange={(language) => form.setText("language", language)}
        />
      </Section>
    </OnlineForm>
  );
}
