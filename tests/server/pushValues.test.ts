import { entities, isEdit, readPush } from "@tackline/rules";
import fc from "fast-check";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { failingCore, sample, sampleCore, sampleReading } from "./support/samples";

const server = serverForThisFile();
const SEED = Number(process.env.TEST_SEED ?? 6);
const RANDOM_VALUES = Number(process.env.TEST_RUNS ?? 20);

/** Values at the edges of what JavaScript, JSON and PostgreSQL hold. */
const EDGES = [
  ...[0, -1, 2 ** 31, 2 ** 53, 1e21, Number.MIN_VALUE, Number.MAX_VALUE],
  ...["", "\0", "\ud83d", "\\u0000", 'O\'Neill "Jr" \\', "👷".repeat(60), "\x01".repeat(120)],
  ...["0000-01-01", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z"],
  ...["2027-02-30T00:00:00Z", "2016-12-31T23:59:60Z", "00000000-0000-0000-0000-000000000000"],
  ...[null, undefined, true, [], [null], {}],
];

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary", maxLength: 130 }),
  fc.double(),
  fc.double({ min: 0, max: 200 }),
  fc.integer(),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

const TEST_DETAILS = {
  specMaxPct: null,
  mixId: null,
  mixName: "",
  lot: "",
  lift: "",
  area: "mat",
  retestOf: null,
};

const SAMPLES = {
  ...Object.fromEntries(entities.map((entity) => [entity, (job) => sample(job, entity)])),
  mention: (job) => sample(job, "message", { mentionIds: [job.crew.id], seq: null }),
  core: (job) => sampleCore(job, { ...TEST_DETAILS, ...failingCore }),
  reading: (job) =>
    sampleReading(job, { ...TEST_DETAILS, ...failingReading, material: null, rollingCheck: false }),
};

/** The path to every value inside an object, however deep. */
function pathsIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...pathsIn(value[key]).map((path) => [key, ...path]),
  ]);
}

function withValueAt(original, [key, ...rest], value) {
  const copy = Array.isArray(original) ? [...original] : { ...original };
  copy[key] = rest.length > 0 ? withValueAt(original[key], rest, value) : value;
  return copy;
}

/** One item for each place in an item, with `value` in that place. */
function itemsHolding(value, makeItem) {
  // An item's own id names its result, so one that is no text fails the request as a whole.
  const paths = pathsIn(makeItem()).filter(([key]) => key !== "id" || typeof value === "string");
  return paths.map((path) => withValueAt(makeItem(), path, value));
}

/** A refused item blocks later ones of its record, and all of a project's alignments are one. */
function readableFirst(items) {
  const read = readPush({ sentAt: new Date().toISOString(), items }, Date.now());
  const readable = items.filter((_item, index) => isEdit(read[index]));
  return [...readable, ...items.filter((item) => !readable.includes(item))];
}

test.each(Object.keys(SAMPLES))(
  "no value anywhere in a pushed %s fails the server",
  async (name) => {
    const job = await signedInJob(server);
    const create = () => SAMPLES[name](job);

    async function getsResults(value) {
      const items = readableFirst(itemsHolding(value, create));
      expect(await job.foreman.push(...items)).toHaveLength(items.length);
    }

    const examples = EDGES.map((value) => [value]);
    await fc.assert(fc.asyncProperty(anyValue, getsResults), {
      seed: SEED,
      numRuns: examples.length + RANDOM_VALUES,
      examples,
    });
    expect((await job.office.call("GET", "/sync/pull")).status).toBe(200);
  },
);
