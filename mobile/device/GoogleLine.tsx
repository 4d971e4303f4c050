import type { ReactNode } from "react";
import { Polyline } from "react-native-maps";
import { memoByValue } from "../components/memoByValue";
import type { MapLine } from "../types/map";
import { toLatLng } from "./latLng";

interface Props {
  line: MapLine;
  zIndex: number;
}

export const GoogleLine = memoByValue(
  "line",
  function GoogleLine({ line, zIndex }: Props): ReactNode {
    return (
      <Polyline
        coordinates={line.points.map(toLatLng)}
        strokeColor={line.color}
        strokeWidth={line.width}
        zIndex={zIndex}
      />
    );
  },
);
