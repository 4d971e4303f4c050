import { serverForThisFile } from "../support/server";
import { answersFor, readTable } from "./table";

const TABLE = readTable(`
                         | crew | foreman | office | admin | offForeman | offAdmin | stranger
  people in a pull       | yes  | yes     | yes    | yes   | yes        | yes      | -
  projects in a pull     | yes  | yes     | yes    | yes   | -          | -        | -
  projects to administer | -    | -       | -      | yes   | -          | yes      | -
`);

const LISTS = {
  "people in a pull": async ({ pull }) => (await pull()).directory.people,
  "projects in a pull": async ({ pull }) => (await pull()).directory.projects,
  "projects to administer": async ({ call }) =>
    (await call("GET", "/admin/projects")).body.projects ?? [],
};

const server = serverForThisFile();

test.each(TABLE)("a company's %s are shown to those whom the table names", async (name, row) => {
  async function attempt({ company }, person) {
    const listed = await LISTS[name](person);
    return listed.some(({ companyId }) => companyId === company.id) ? "yes" : "-";
  }

  expect(await answersFor(server, row, attempt)).toEqual(row);
});
