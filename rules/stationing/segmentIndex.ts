import Flatbush from "flatbush";
import { boundsOf, type Bounds } from "./geodesy";
import type { Segment } from "./segments";

export interface SegmentIndex {
  segments: Segment[];
  /** Positions in `segments`, in no order. */
  search(bounds: Bounds): number[];
}

export function indexSegments(segments: Segment[]): SegmentIndex {
  if (segments.length === 0) return { segments, search: () => [] };

  const tree = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const box = boundsOf([start, end]);
    tree.add(box.west, box.south, box.east, box.north);
  }
  tree.finish();
  return { segments, search: (box) => tree.search(box.west, box.south, box.east, box.north) };
}
