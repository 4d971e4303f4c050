import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Actor, Company, User } from "@tackline/rules";
import type { AppState, Thunk } from ".";
import { listPeople, listProjects, type ListedProject } from "../services/directoryService";
import { getSetting } from "../services/settingService";

interface DirectoryState {
  company: Company | null;
  people: User[];
  projects: ListedProject[];
}

const initialState: DirectoryState = { company: null, people: [], projects: [] };

export const directorySlice = createSlice({
  name: "directory",
  initialState,
  reducers: {
    directoryLoaded: (_state, { payload }: PayloadAction<DirectoryState>) => payload,
  },
  selectors: {
    selectCompany: (state) => state.company,
    selectPeople: (state) => state.people,
    selectPerson: (state, userId: string) => state.people.find(({ id }) => id === userId),
    selectProjects: (state) => state.projects,
    selectProject: (state, projectId: string | undefined) =>
      state.projects.find(({ id }) => id === projectId),
  },
});

const { directoryLoaded } = directorySlice.actions;
export const { selectCompany, selectPeople, selectPerson, selectProjects, selectProject } =
  directorySlice.selectors;

/** Display names by user id. */
export const selectNames = createSelector([selectPeople], (people): Record<string, string> =>
  Object.fromEntries(people.map(({ id, displayName }) => [id, displayName])),
);

export function selectUser(state: AppState): User | undefined {
  return selectPerson(state, state.session.userId);
}

// Screens are selected from once more between signing out and unmounting.
const NOBODY: Actor = { id: "", role: "crew" };

/** The signed-in user, for asking about rights. */
export function selectActor(state: AppState): Actor {
  return selectUser(state) ?? NOBODY;
}

/** False once the project is archived or the user is off it. */
export function selectIsProjectOpen(state: AppState, projectId: string): boolean {
  const project = selectProject(state, projectId);
  return project !== undefined && !project.archived && !project.removed;
}

export function loadDirectory(): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database } = session();
    const [company, people, projects] = await Promise.all([
      getSetting(database, "company"),
      listPeople(database),
      listProjects(database),
    ]);
    dispatch(directoryLoaded({ company, people, projects }));
  };
}

/** The project's other members, as long as they can sign in. */
export const selectTeammates = createSelector(
  [selectPeople, selectProject, selectActor],
  (people, project, user) =>
    people.filter(({ id, active }) => active && id !== user.id && project?.memberIds.includes(id)),
);
