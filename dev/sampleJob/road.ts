import {
  createStationing,
  stationByDistance,
  travel,
  type Heading,
  type LatLon,
  type Vertex,
} from "@tackline/rules";

const STEP_METRES = 15.24;
const TWO_MILES_OF_STEPS = 211;

/** Two miles from 10+00, in long reverse curves. */
function layOutRoad(): Vertex[] {
  let heading: Heading = { lat: 40, lon: -96.7, azimuth: 14 };
  const points = [heading];
  for (let step = 0; step < TWO_MILES_OF_STEPS; step++) {
    heading = travel(heading, {
      metres: STEP_METRES,
      azimuth: heading.azimuth + 1.3 * Math.sin(step / 19),
    });
    points.push(heading);
  }
  return stationByDistance(points, 1000, "ft");
}

export const sampleVertices = layOutRoad();

const stationing = createStationing(sampleVertices, "ft");

export function samplePoint(station: number, offset: number): LatLon {
  return stationing.pointsAt(station, offset)[0] as LatLon;
}
