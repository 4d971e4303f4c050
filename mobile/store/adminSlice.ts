import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  canAdminister,
  type Invitation,
  type Project,
  type ProjectEntries,
  type UserChange,
} from "@tackline/rules";
import type { Thunk } from ".";
import type { Api } from "../services/api";
import { loadDirectory, selectActor } from "./directorySlice";

/** All of the company's projects, which only the server knows. Undefined until loaded. */
const initialState: { projects: Project[] | undefined } = { projects: undefined };

export const adminSlice = createSlice({
  name: "admin",
  initialState,
  reducers: {
    projectsLoaded: (_state, { payload }: PayloadAction<{ projects: Project[] }>) => payload,
  },
  selectors: {
    selectCompanyProjects: (state) => state.projects,
  },
});

const { projectsLoaded } = adminSlice.actions;
export const { selectCompanyProjects } = adminSlice.selectors;

export function loadCompanyProjects(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(projectsLoaded(await session().api.get("/admin/projects")));
  };
}

/** These go straight to the server, and come back to the phone with the next pull. */
function change(...request: Parameters<Api["send"]>): Thunk {
  return async (dispatch, getState, { session }) => {
    await session().api.send(...request);
    await session().worker.sync();
    await dispatch(loadDirectory());
    if (canAdminister(selectActor(getState()))) await dispatch(loadCompanyProjects());
  };
}

export function saveProject(projectId: string, entries: ProjectEntries): Thunk {
  return change("PUT", `/admin/projects/${projectId}`, entries);
}

export function deleteProject(projectId: string): Thunk {
  return change("DELETE", `/admin/projects/${projectId}`);
}

export function invitePerson(invitation: Invitation): Thunk {
  return change("POST", "/admin/users", invitation);
}

export function changePerson(userId: string, entries: UserChange): Thunk {
  return change("PUT", `/admin/users/${userId}`, entries);
}

export function setMember(projectId: string, userId: string, isMember: boolean): Thunk {
  return change(isMember ? "PUT" : "DELETE", `/projects/${projectId}/members/${userId}`);
}
