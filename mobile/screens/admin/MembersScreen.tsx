import type { User } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { IconButton } from "../../components/IconButton";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectCompanyProjects, setMember } from "../../store/adminSlice";
import { selectPeople, selectProject } from "../../store/directorySlice";
import { selectHasSignal } from "../../store/syncSlice";
import { showError, showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";

export function MembersScreen({ route }: ScreenProps<"MembersScreen">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // An admin also staffs projects that they are not on.
  const project = useAppSelector(
    (state) =>
      selectCompanyProjects(state)?.find(({ id }) => id === projectId) ??
      selectProject(state, projectId),
  );
  const people = useAppSelector(selectPeople).filter(({ active }) => active);
  const hasSignal = useAppSelector(selectHasSignal);
  const [leaver, setLeaver] = useState<User | null>(null);
  const members = people.filter(({ id }) => project?.memberIds.includes(id));

  async function handleChange({ id, displayName: name }: User, isMember: boolean): Promise<void> {
    setLeaver(null);
    try {
      await dispatch(setMember(projectId, id, isMember));
      await dispatch(
        showSaved(isMember ? t("members.added", { name }) : t("members.removed", { name })),
      );
    } catch (error) {
      await dispatch(showError(error));
    }
  }

  function renderPerson(person: User): ReactNode {
    const name = person.displayName;
    const button = members.includes(person) ? (
      <IconButton
        icon="account-remove-outline"
        colour="fail"
        label={t("members.remove", { name })}
        onPress={() => setLeaver(person)}
      />
    ) : (
      <IconButton
        icon="account-plus"
        colour="action"
        label={t("members.add", { name })}
        onPress={() => handleChange(person, true)}
      />
    );
    return (
      <ListRow
        key={person.id}
        title={name}
        detail={t(`role.${person.role}`)}
        end={hasSignal && button}
      />
    );
  }

  if (!project)
    return (
      <Page>
        <Notice text={t("projects.removed")} />
      </Page>
    );
  return (
    <Page>
      <ListRow
        asCard
        icon="account-group-outline"
        overline={project.number}
        title={project.name}
        detail={t("members.count", { count: members.length })}
      />
      {!hasSignal && <Notice icon="cloud-off-outline" text={t("admin.needsSignal")} />}
      <Section title={t("members.on")}>{members.map(renderPerson)}</Section>
      <Section title={t("members.off")}>
        {people.filter((person) => !members.includes(person)).map(renderPerson)}
      </Section>
      {leaver && (
        <AppDialog
          title={t("members.remove", { name: leaver.displayName })}
          text={t("members.removeText")}
          action={{
            label: t("common.remove"),
            destroys: true,
            onPress: () => handleChange(leaver, false),
          }}
          onDismiss={() => setLeaver(null)}
        />
      )}
    </Page>
  );
}
