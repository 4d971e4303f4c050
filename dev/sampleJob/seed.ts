import type { StationUnit, User } from "@tackline/rules";
import { findCompanyByDomain, insertCompany } from "../../server/database/companies";
import { addMembers } from "../../server/database/members";
import { createPool } from "../../server/database/pool";
import { insertProject } from "../../server/database/projects";
import { insertUser, setPasswordHash } from "../../server/database/users";
import type { Context } from "../../server/services/context";
import { hashSecret } from "../../server/services/secrets";
import { addConversation } from "./conversation";
import { addFieldNotes } from "./fieldNotes";
import { SAMPLE_PASSWORD, sampleCompany, samplePeople } from "./people";
import { addRoadAndPins } from "./pins";
import { addQualityControl } from "./quality";

/** The job was pushed just now, but it is meant to have happened over the last few nights. */
async function backdateAlerts({ pool }: Context): Promise<void> {
  await pool.query(`
    DELETE FROM alert_emails;
    UPDATE alerts SET created_at = subjects.created_at, updated_at = subjects.created_at
    FROM (
      SELECT id, created_at FROM pins
      UNION SELECT id, created_at FROM documents
      UNION SELECT id, created_at FROM messages
    ) AS subjects
    WHERE subjects.id = ref_id`);
}

async function seed(context: Context): Promise<void> {
  const { pool } = context;
  const { id: companyId } = await insertCompany(pool, sampleCompany);
  const users: User[] = [];
  for (const person of samplePeople) {
    const user = await insertUser(pool, { ...person, companyId, language: "en" });
    await setPasswordHash(pool, user.id, await hashSecret(SAMPLE_PASSWORD));
    users.push(user);
  }

  async function addProject(
    number: string,
    name: string,
    stationUnit: StationUnit,
  ): Promise<string> {
    const projectId = await insertProject(pool, {
      companyId,
      number,
      name,
      stationUnit,
      timeZone: "America/Chicago",
      dayStartHour: 6,
    });
    await addMembers(
      pool,
      projectId,
      users.map(({ id }) => id),
    );
    return projectId;
  }

  await addProject("26-391", "County 12 base repair", "m");
  await addProject("27-108", "Airport Road widening", "ft");
  const projectId = await addProject("27-114", "Route 6 overlay", "ft");

  const [crew, foreman, office, , secondCrew] = users as [User, User, User, User, User];
  const job = { context, projectId, crew, secondCrew, foreman, office };
  await addRoadAndPins(job);
  await addQualityControl(job);
  await addFieldNotes(job);
  await addConversation(job);
  await backdateAlerts(context);
}

export async function seedOnce(databaseUrl: string, context: Omit<Context, "pool">): Promise<void> {
  const pool = createPool(databaseUrl, console.error);
  try {
    if (!(await findCompanyByDomain(pool, sampleCompany.domain))) await seed({ ...context, pool });
  } finally {
    await pool.end();
  }
}
