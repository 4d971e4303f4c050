import { domainOf, emailAddress, shortText } from "@tackline/rules";
import { parseArgs } from "node:util";
import * as z from "zod";
import { findCompanyByDomain, insertCompany } from "../database/companies";
import { insertUser } from "../database/users";
import { run } from "../run";
import { withDatabase } from "./withDatabase";

const USAGE =
  'Usage: npm run create-company -- --name "Acme Paving" --admin "Ann Lee" --email ann@acme.example';

const entries = z.object({ name: shortText.min(1), admin: shortText.min(1), email: emailAddress });

function readEntries(): z.infer<typeof entries> {
  const { values } = parseArgs({
    options: { name: { type: "string" }, admin: { type: "string" }, email: { type: "string" } },
  });
  const { data, error } = entries.safeParse(values);
  if (!error) return data;
  const faults = error.issues.map(({ path }) => `--${String(path[0])}`);
  throw new Error(`Check ${faults.join(", ")}.\n${USAGE}`);
}

run(async () => {
  const { name, admin, email } = readEntries();
  const domain = domainOf(email);

  await withDatabase(async (sql) => {
    const existing = await findCompanyByDomain(sql, domain);
    if (existing) throw new Error(`The domain ${domain} already belongs to ${existing.name}.`);

    const { id: companyId } = await insertCompany(sql, { name, domain });
    await insertUser(sql, { companyId, email, displayName: admin, role: "admin", language: "en" });
  });
  console.log(
    `Created ${name} for the domain ${domain}. ${email} can now sign in by emailed code.`,
  );
});
