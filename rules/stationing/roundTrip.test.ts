import fc from "fast-check";
import { readAlignmentFile } from "../alignmentFiles/readAlignmentFile";
import { createStationing } from "./stationing";

const SEED = 27114;
const TOLERANCE_FEET = 0.1;

function between(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

const arcs = fc.record({
  radius: between(200, 10_000),
  length: between(100, 300),
  rot: fc.constantFrom("cw", "ccw"),
});

const roads = fc.record({
  arcs: fc.array(arcs, { minLength: 1, maxLength: 3 }),
  direction: between(0, 6),
  staStart: between(-500, 90_000),
  equationShare: between(0.25, 0.75),
  jump: between(-300, 300),
});

/** The road's arcs, each tangent to the one before, on Nebraska's grid. */
function curvesOf(road) {
  let [north, east, direction] = [77_000, 2_565_000, road.direction];
  return road.arcs.map(({ radius, length, rot }) => {
    const toLeft = rot === "ccw" ? radius : -radius;
    const start = `${north} ${east}`;
    const centre = [north + toLeft * Math.cos(direction), east - toLeft * Math.sin(direction)];
    direction += length / toLeft;
    north = centre[0] - toLeft * Math.cos(direction);
    east = centre[1] + toLeft * Math.sin(direction);
    return `<Curve rot="${rot}" length="${length}">
      <Start>${start}</Start><Center>${centre.join(" ")}</Center><End>${north} ${east}</End>
    </Curve>`;
  });
}

function internalStation(road, share) {
  return road.staStart + share * road.arcs.reduce((sum, { length }) => sum + length, 0);
}

async function stationingOf(road) {
  const back = internalStation(road, road.equationShare);
  const text = `<LandXML>
    <Units><Imperial linearUnit="USSurveyFoot"/></Units>
    <Alignments><Alignment staStart="${road.staStart}">
      <CoordGeom>${curvesOf(road).join("")}</CoordGeom>
      <StaEquation staInternal="${back}" staAhead="${back + road.jump}"/>
    </Alignment></Alignments>
  </LandXML>`;
  const file = { name: "road.xml", bytes: Buffer.from(text) };
  return createStationing(await readAlignmentFile(file, { unit: "ft", epsg: 6880 }), "ft");
}

test("on any curved road with an equation, station to point to station comes back the same", async () => {
  const comesBack = fc.asyncProperty(
    roads,
    between(0, 1),
    between(-40, 40),
    async (road, share, offset) => {
      // The equation itself has two stations, and either is a right reading.
      fc.pre(share !== road.equationShare);
      const stationing = await stationingOf(road);
      const station = internalStation(road, share) + (share > road.equationShare ? road.jump : 0);

      const found = stationing.pointsAt(station, offset).map(stationing.locate);

      expect(found).not.toHaveLength(0);
      for (const located of found) {
        expect(Math.abs(located.station - station)).toBeLessThan(TOLERANCE_FEET);
        expect(Math.abs(located.offset - offset)).toBeLessThan(TOLERANCE_FEET);
      }
    },
  );

  await fc.assert(comesBack, { seed: SEED, numRuns: 200 });
});
