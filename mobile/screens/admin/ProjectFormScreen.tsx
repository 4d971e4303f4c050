import { DEFAULT_DAY_START_HOUR, projectEntries, stationUnits } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { Choices } from "../../components/Choices";
import { FormField } from "../../components/FormField";
import { ListRow } from "../../components/ListRow";
import { useDevice } from "../../hooks/useDevice";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useAppSelector } from "../../hooks/useStore";
import { COUNT, TEXT } from "../../services/formFields";
import { deleteProject, saveProject } from "../../store/adminSlice";
import { selectCompany } from "../../store/directorySlice";
import type { ScreenProps } from "../../types/navigation";
import { OnlineForm } from "./OnlineForm";

const FIELDS = {
  name: TEXT,
  number: TEXT,
  stationUnit: TEXT,
  timeZone: TEXT,
  dayStartHour: COUNT,
  status: TEXT,
};
const STATUSES = ["open", "archived"] as const;

export function ProjectFormScreen({
  route,
  navigation,
}: ScreenProps<"ProjectFormScreen">): ReactNode {
  const { id, editing } = route.params;
  const { t } = useTranslation();
  const { system } = useDevice();
  const company = useAppSelector(selectCompany);
  const usual = {
    stationUnit: system.usesMetric() ? "m" : "ft",
    timeZone: system.timeZone(),
    dayStartHour: DEFAULT_DAY_START_HOUR,
  };
  const start = { ...(editing ?? usual), status: editing?.archived ? "archived" : "open" };
  const form = useEntryForm({
    schema: projectEntries,
    fields: FIELDS,
    start,
    typed: useRestoredDraft<Typed>(),
  });

  return (
    <OnlineForm
      form={form}
      send={(entries) =>
        saveProject(id, { ...entries, archived: form.texts.status === "archived" })
      }
      onSaved={editing ? undefined : () => navigation.replace("MembersScreen", { projectId: id })}
      deletion={editing && { name: editing.name, thunk: deleteProject(id) }}
    >
      <ListRow
        asCard
        icon="road-variant"
        overline={editing?.number}
        title={editing?.name ?? t("admin.newProject")}
        detail={company?.name}
      />
      {editing && (
        <ActionButton
          outlined
          icon="account-group-outline"
          label={t("members.title")}
          onPress={() => navigation.navigate("MembersScreen", { projectId: id })}
        />
      )}
      <FormField form={form} name="name" label={t("field.title")} autoFocus={!editing} />
      <FormField form={form} name="number" label={t("admin.number")} autoCorrect={false} />
      <Choices
        label={t("field.stationUnit")}
        options={stationUnits}
        labelOf={(unit) => t(`alignment.unit.${unit}`)}
        value={form.texts.stationUnit}
        onChange={(unit) => form.setText("stationUnit", unit)}
      />
      <FormField
        form={form}
        name="timeZone"
        label={t("admin.timeZone")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="dayStartHour"
        label={t("admin.dayStartHour")}
        onSubmitEditing={Keyboard.dismiss}
      />
      {editing && (
        <Choices
          label={t("admin.status")}
          options={STATUSES}
          labelOf={(status) => (status === "open" ? t("admin.open") : t("projects.archived"))}
          value={form.texts.status}
          onChange={(status) => form.setText("status", status)}
        />
      )}
    </OnlineForm>
  );
}
