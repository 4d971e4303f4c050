import type { Project, User } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as newId } from "uuid";
import { Choices } from "../../components/Choices";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { StatusBadge } from "../../components/StatusBadge";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { loadCompanyProjects, selectCompanyProjects } from "../../store/adminSlice";
import { selectCompany, selectPeople } from "../../store/directorySlice";
import { selectHasSignal } from "../../store/syncSlice";
import type { ScreenProps } from "../../types/navigation";
import { OnlineAction } from "./OnlineAction";

const LISTS = ["projects", "people"] as const;

export function AdminScreen({ navigation }: ScreenProps<"AdminScreen">): ReactNode {
  const { t } = useTranslation();
  const company = useAppSelector(selectCompany);
  const people = useAppSelector(selectPeople);
  const hasSignal = useAppSelector(selectHasSignal);
  const projects = useAppSelector(selectCompanyProjects) ?? (hasSignal ? undefined : []);
  const [list, setList] = useState<(typeof LISTS)[number]>("projects");
  const dispatch = useAppDispatch();
  const task = useTask();
  useLoad(loadCompanyProjects, hasSignal ? {} : null, ["directory"]);

  function renderProject(project: Project): ReactNode {
    return (
      <ListRow
        asCard
        overline={project.number}
        title={project.name}
        detail={t("members.count", { count: project.memberIds.length })}
        end={
          project.archived ? (
            <StatusBadge tone="muted" icon="archive-outline" label={t("projects.archived")} />
          ) : (
            <StatusBadge tone="pass" icon="road-variant" label={t("admin.open")} />
          )
        }
        onPress={() =>
          navigation.navigate("ProjectFormScreen", { id: project.id, editing: project })
        }
      />
    );
  }

  function renderPerson(person: User): ReactNode {
    return (
      <ListRow
        asCard
        overline={t(`role.${person.role}`)}
        title={person.displayName}
        detail={person.email}
        end={
          !person.active && (
            <StatusBadge tone="muted" icon="account-off-outline" label={t("admin.deactivated")} />
          )
        }
        onPress={() => navigation.navigate("PersonScreen", { person })}
      />
    );
  }

  return (
    <ListPage<Project | User>
      items={list === "projects" ? projects : people}
      keyOf={({ id }) => id}
      renderItem={(item) => ("email" in item ? renderPerson(item) : renderProject(item))}
      header={
        <Choices
          label={company?.name ?? ""}
          options={LISTS}
          labelOf={(option) => t(`admin.list.${option}`)}
          value={list}
          onChange={setList}
        />
      }
      empty={
        <EmptyState
          icon="road-variant"
          text={hasSignal ? t("admin.noProjects") : t("projects.notLoaded")}
        />
      }
      onRefresh={() => task.run(() => dispatch(loadCompanyProjects()))}
      footer={
        list === "projects" ? (
          <OnlineAction
            icon="plus"
            label={t("admin.newProject")}
            onPress={() => navigation.navigate("ProjectFormScreen", { id: newId() })}
          />
        ) : (
          <OnlineAction
            icon="account-plus-outline"
            label={t("admin.invite")}
            onPress={() => navigation.navigate("InviteScreen")}
          />
        )
      }
    />
  );
}
