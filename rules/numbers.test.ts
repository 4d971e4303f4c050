import { parseDecimal } from "./numbers";

test.each([
  ["5,9", 5.9],
  [" 145. ", 145],
  [".5", 0.5],
  ["−12", -12],
])("%p is %p", (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each(["", "1.2.3", "1e3", "0x10", "12 ft"])("%p is no number", (text) => {
  expect(parseDecimal(text)).toBeNull();
});
