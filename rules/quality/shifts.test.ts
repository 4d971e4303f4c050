import fc from "fast-check";
import { jobTimeOf, shiftDayOf, shiftSpanOf } from "./shifts";

const nebraska = { timeZone: "America/Chicago", dayStartHour: 6 };

test.each([
  ["2027-06-09T21:00-05:00", "2027-06-09"],
  ["2027-06-10T00:30-05:00", "2027-06-09"],
  ["2027-06-10T05:59:59-05:00", "2027-06-09"],
  ["2027-06-10T06:00-05:00", "2027-06-10"],
])("%s is in the shift of %s", (moment, day) => {
  expect(shiftDayOf(moment, nebraska)).toBe(day);
});

test("the time on the job is that of the project's zone", () => {
  expect(jobTimeOf("2027-06-09T18:45Z", "Asia/Kolkata")).toEqual({
    day: "2027-06-10",
    time: "00:15",
  });
});

test("the night that the clocks go forward is a shift of 23 hours", () => {
  expect(shiftSpanOf("2027-03-13", nebraska)).toEqual({
    from: "2027-03-13T12:00:00.000Z",
    until: "2027-03-14T11:00:00.000Z",
  });
});

test("the night that the clocks go back is a shift of 25 hours", () => {
  expect(shiftSpanOf("2027-11-06", nebraska)).toEqual({
    from: "2027-11-06T11:00:00.000Z",
    until: "2027-11-07T12:00:00.000Z",
  });
});

test("a working day whose first hour is skipped starts when the clocks jump", () => {
  expect(shiftSpanOf("2027-03-14", { ...nebraska, dayStartHour: 2 }).from).toBe(
    "2027-03-14T08:00:00.000Z",
  );
});

test("a working day whose first hour comes twice starts the first time", () => {
  expect(shiftSpanOf("2027-11-07", { ...nebraska, dayStartHour: 1 }).from).toBe(
    "2027-11-07T06:00:00.000Z",
  );
});

test("every moment lies within the span of its own shift", () => {
  const moments = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2028-01-01") });
  const workingDays = fc.record({
    timeZone: fc.constantFrom(
      "America/St_Johns",
      "America/Santiago",
      "Europe/Warsaw",
      "Pacific/Auckland",
    ),
    dayStartHour: fc.integer({ min: 0, max: 23 }),
  });

  fc.assert(
    fc.property(moments, workingDays, (moment, workingDay) => {
      const { from, until } = shiftSpanOf(shiftDayOf(moment, workingDay), workingDay);
      expect(moment).toBeGreaterThanOrEqual(Date.parse(from));
      expect(moment).toBeLessThan(Date.parse(until));
    }),
  );
});
