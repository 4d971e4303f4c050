import type { User } from "@tackline/rules";

export const sampleCompany = { name: "Prairie Paving", domain: "prairiepaving.test" };

export const SAMPLE_PASSWORD = "fresh-asphalt";

export const samplePeople: Pick<User, "role" | "email" | "displayName">[] = [
  { role: "crew", email: "crew@prairiepaving.test", displayName: "Marisol Vega" },
  { role: "foreman", email: "foreman@prairiepaving.test", displayName: "Dale Hutchins" },
  { role: "office", email: "office@prairiepaving.test", displayName: "Oksana Bondar" },
  { role: "admin", email: "admin@prairiepaving.test", displayName: "Renée Lafleur" },
  { role: "crew", email: "crew2@prairiepaving.test", displayName: "Tomasz Wójcik" },
];
