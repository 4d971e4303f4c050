import type { StationUnit } from "./units";

export const roles = ["crew", "foreman", "office", "admin"] as const;
export type Role = (typeof roles)[number];

export const languages = ["en", "es", "fr", "ht", "pl", "pt", "uk"] as const;
export type Language = (typeof languages)[number];

export interface Company {
  id: string;
  name: string;
  domain: string;
}

export interface User {
  id: string;
  companyId: string;
  displayName: string;
  email: string;
  role: Role;
  language: Language;
  active: boolean;
}

export interface Project {
  id: string;
  companyId: string;
  name: string;
  number: string;
  stationUnit: StationUnit;
  /** Such as `America/Chicago`. With the hour at which its working day starts, it sets the shifts. */
  timeZone: string;
  dayStartHour: number;
  memberIds: string[];
  createdAt: string;
  archived: boolean;
}

/** What only the server changes: the company, its people and one user's projects. */
export interface Directory {
  company: Company;
  people: User[];
  projects: Project[];
  /** Stated outright, because a project that is merely absent must stay on the phone. */
  removedProjectIds: string[];
}
