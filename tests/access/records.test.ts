import { entities, filesOf } from "@tackline/rules";
import { recordsOf } from "../server/support/job";
import { jpegBytes, m4aBytes, pdfBytes, sample, sampleReading } from "../server/support/samples";
import { editOf, failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { answersFor, readTable } from "./table";

// A record is a second foreman's, unless the row creates it or calls it "own".
// A "direct" one was sent to the crew member. The alert is that of a failed test.
const TABLE = readTable(`
                             | crew | foreman | office | admin | offForeman | offAdmin | stranger
  alignment: pull            | yes  | yes     | yes    | yes   | -          | -        | -
  alignment: create          | -    | yes     | -      | -     | -          | -        | -
  alignment: edit            | -    | yes     | -      | -     | -          | -        | -
  mix: pull                  | yes  | yes     | yes    | yes   | -          | -        | -
  mix: create                | -    | yes     | yes    | yes   | -          | -        | -
  mix: edit                  | -    | yes     | yes    | yes   | -          | -        | -
  shift: pull                | yes  | yes     | yes    | yes   | -          | -        | -
  shift: create              | yes  | yes     | yes    | yes   | -          | -        | -
  shift: edit                | yes  | yes     | yes    | yes   | -          | -        | -
  pin: pull                  | yes  | yes     | yes    | yes   | -          | -        | -
  pin: pull history          | yes  | yes     | yes    | yes   | -          | -        | -
  pin: create                | yes  | yes     | yes    | yes   | -          | -        | -
  pin: edit own              | yes  | yes     | yes    | yes   | -          | -        | -
  pin: edit                  | -    | yes     | -      | -     | -          | -        | -
  pin: delete                | -    | yes     | -      | -     | -          | -        | -
  note: pull                 | yes  | yes     | yes    | yes   | -          | -        | -
  note: download             | yes  | yes     | yes    | yes   | -          | -        | -
  note: create               | yes  | yes     | yes    | yes   | -          | -        | -
  note: edit own             | yes  | yes     | yes    | yes   | -          | -        | -
  note: edit                 | -    | yes     | -      | -     | -          | -        | -
  photo: pull                | yes  | yes     | yes    | yes   | -          | -        | -
  photo: download            | yes  | yes     | yes    | yes   | -          | -        | -
  photo: create              | yes  | yes     | yes    | yes   | -          | -        | -
  photo: edit own            | yes  | yes     | yes    | yes   | -          | -        | -
  photo: delete              | -    | yes     | -      | -     | -          | -        | -
  direct photo: pull         | yes  | -       | -      | -     | -          | -        | -
  direct photo: pull history | yes  | -       | -      | -     | -          | -        | -
  direct photo: download     | yes  | -       | -      | -     | -          | -        | -
  direct photo: delete       | -    | -       | -      | -     | -          | -        | -
  document: pull             | yes  | yes     | yes    | yes   | -          | -        | -
  document: download         | yes  | yes     | yes    | yes   | -          | -        | -
  document: create           | -    | yes     | yes    | yes   | -          | -        | -
  document: edit own         | -    | yes     | yes    | yes   | -          | -        | -
  document: delete           | -    | yes     | -      | -     | -          | -        | -
  message: pull              | yes  | yes     | yes    | yes   | -          | -        | -
  message: create            | yes  | yes     | yes    | yes   | -          | -        | -
  message: edit own          | -    | -       | -      | -     | -          | -        | -
  message: delete            | -    | -       | -      | -     | -          | -        | -
  direct message: pull       | yes  | -       | -      | -     | -          | -        | -
  direct message: create     | -    | yes     | yes    | yes   | -          | -        | -
  alert: receive             | -    | yes     | yes    | yes   | -          | -        | -
  alert: create              | -    | -       | -      | -     | -          | -        | -
`);

const FILES = { photo: jpegBytes(), note: m4aBytes(), document: pdfBytes() };

const server = serverForThisFile();

async function saves(person, ...items) {
  return (await person.push(...items)).every(({ outcome }) => outcome === "saved");
}

async function authorSaves({ author }, ...items) {
  expect(await saves(author, ...items)).toBe(true);
}

const ACTIONS = {
  create: ({ person, item }) => saves(person, item),
  "edit own": ({ person, item }) => saves(person, item, editOf(item, {})),
  async edit({ job, person, item }) {
    await authorSaves(job, item);
    return saves(person, editOf(item, { createdBy: person.id }));
  },
  async delete({ job, person, item }) {
    await authorSaves(job, item);
    return saves(person, editOf(item, { deleted: true }));
  },
  async pull({ job, person, item }) {
    await authorSaves(job, item);
    return (await recordsOf(person, item.entity)).length > 0;
  },
  async "pull history"({ job, person, item }) {
    await authorSaves(job, item, editOf(item, {}));
    return (await person.pull()).history.length > 0;
  },
  async download({ job, person, item }) {
    const [{ path }] = filesOf(item.entity, item.payload);
    await authorSaves(job, item);
    await job.author.upload(path, FILES[item.entity]);
    return (await person.download(path)).status === 200;
  },
  async receive({ job, person }) {
    await authorSaves(job, sampleReading(job, failingReading));
    return (await recordsOf(person, "alert")).some(({ kind }) => kind === "qc_fail");
  },
};

test.each(TABLE)("%s is open to those whom the table names", async (name, row) => {
  const [, isDirect, entity, action] = /^(direct )?(\w+): (.+)$/.exec(name);

  async function attempt(job, person) {
    const item = sample(job, entity, isDirect ? { recipientId: job.crew.id } : {});
    return (await ACTIONS[action]({ job, person, item })) ? "yes" : "-";
  }

  expect(await answersFor(server, row, attempt)).toEqual(row);
});

test("the table has every kind of record", () => {
  expect(TABLE.map(([name]) => name.split(":")[0])).toEqual(expect.arrayContaining(entities));
});
