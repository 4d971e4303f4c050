import { randomUUID } from "node:crypto";
import { insertCompany } from "../../server/database/companies";
import { addMembers } from "../../server/database/members";
import { inTransaction } from "../../server/database/pool";
import { insertProject } from "../../server/database/projects";
import { insertUser, setPasswordHash } from "../../server/database/users";
import { hashSecret } from "../../server/services/secrets";

export const PASSWORD = "a password for tests";

const PEOPLE = {
  crew: ["crew", "Cora Crew"],
  otherCrew: ["crew", "Otto Crew"],
  foreman: ["foreman", "Fay Foreman"],
  office: ["office", "Olga Office"],
  admin: ["admin", "Abe Admin"],
};

let passwordHash;

/** A new company with one project, and on it a member of each role and a second crew member. */
export async function createJob(server) {
  passwordHash ??= await hashSecret(PASSWORD);
  return inTransaction(server.pool, async (sql) => {
    const company = await insertCompany(sql, {
      name: "Test Paving",
      domain: `${randomUUID()}.test`,
    });
    const people = {};
    for (const [key, [role, displayName]] of Object.entries(PEOPLE)) {
      const email = `${key.toLowerCase()}@${company.domain}`;
      people[key] = await insertUser(sql, {
        companyId: company.id,
        email,
        displayName,
        role,
        language: "en",
      });
      await setPasswordHash(sql, people[key].id, passwordHash);
    }
    const projectId = await insertProject(sql, {
      companyId: company.id,
      name: "Route 6 overlay",
      number: "27-114",
      stationUnit: "ft",
      timeZone: "America/Chicago",
      dayStartHour: 6,
    });
    await addMembers(
      sql,
      projectId,
      Object.values(people).map(({ id }) => id),
    );
    return { server, company, projectId, ...people };
  });
}
