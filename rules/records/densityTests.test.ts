import { coreSample, gaugeReading } from "./densityTests";

const reading = {
  testNo: 1,
  lift: "Top",
  depthIn: 2,
  wetDensity: 145,
  moisturePct: 5,
  targetDensity: 145,
  specMinPct: 92,
};
const core = {
  coreId: "C-1",
  thickness: 2,
  bulkSG: 2.35,
  maxSG: 2.5,
  specMinPct: 92,
  labStatus: "field",
};

function faultyFields(schema, value) {
  return schema.safeParse(value).error?.issues.map((issue) => issue.path.join("."));
}

test("a claimed pass with failing numbers is a fail", () => {
  expect(gaugeReading.parse({ ...reading, wetDensity: 130, result: "pass" }).result).toBe("fail");
});

test.each([
  ["wetDensity", 79.9],
  ["wetDensity", 170.1],
  ["moisturePct", -0.1],
  ["moisturePct", 30.1],
  ["targetDensity", 0],
  ["testNo", 1.5],
  ["lift", "a\u0000b"],
  ["lift", "half \ud83d"],
])("%s cannot be %j", (field, value) => {
  expect(faultyFields(gaugeReading, { ...reading, [field]: value })).toEqual([field]);
});

test("a whole emoji is ordinary text", () => {
  expect(gaugeReading.parse({ ...reading, lift: "Top 🚧" }).lift).toBe("Top 🚧");
});

test("a core without gravities has no result yet", () => {
  expect(coreSample.parse({ ...core, bulkSG: null, maxSG: null }).result).toBeNull();
});

test("a core received from the lab needs both gravities", () => {
  const received = { ...core, bulkSG: null, maxSG: null, labStatus: "received" };

  expect(faultyFields(coreSample, received)).toEqual(["bulkSG", "maxSG"]);
});

test("a bulk gravity equal to the maximum is refused", () => {
  expect(faultyFields(coreSample, { ...core, bulkSG: 2.5 })).toEqual(["bulkSG"]);
});
