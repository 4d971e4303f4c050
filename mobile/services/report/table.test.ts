import { PAGE_WIDTH } from "./pageStyle";
import { fitHeadings, headingsHeight, textHeight } from "./table";

const columns = [
  { heading: "Profundidad", width: 1 },
  { heading: "Notas", width: 40 },
];

function fittedTo(note) {
  return fitHeadings(columns, [{ cells: ["4.0", note] }]);
}

test("a heading too long for its column gets the room for one line", () => {
  expect(headingsHeight(fittedTo("Junta fría"))).toBe(textHeight("one line"));
});

test("widened columns still fill the page exactly", () => {
  const [depth, notes] = fittedTo("Junta fría");

  expect(depth.width + notes.width).toBeCloseTo(PAGE_WIDTH);
});

test("a column gives up no room that its own words need", () => {
  expect(fittedTo("x".repeat(300))).toEqual(columns);
});
