import { formatStation, parseStation } from "./stationText";

test.each([
  [1350, "ft", "13+50.00"],
  [1299.996, "ft", "13+00.00"],
  [-482, "ft", "-4+82.00"],
  [-0.001, "ft", "0+00.00"],
  [5, "ft", "0+05.00"],
  [3450.5, "m", "3+450.500"],
])("%p %s is shown as %s", (station, unit, text) => {
  expect(formatStation(station, unit)).toBe(text);
});

test("a tick's label has no decimals", () => {
  expect(formatStation(1500, "ft", 0)).toBe("15+00");
});

test.each([
  ["12+50", "ft", 1250],
  ["1250", "ft", 1250],
  ["sta 12+50.5", "ft", 1250.5],
  ["12+50,5", "ft", 1250.5],
  ["-4+82", "ft", -482],
  ["3 + 450", "m", 3450],
])("%p in %s is %p", (text, unit, station) => {
  expect(parseStation(text, unit)).toBe(station);
});

test.each(["", "bridge", "12+", "3+450", "1+2+3"])("%p is no station in feet", (text) => {
  expect(parseStation(text, "ft")).toBeNull();
});
