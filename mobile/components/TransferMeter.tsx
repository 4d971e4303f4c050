import type { ReactNode } from "react";
import type { Transfer } from "../services/events";
import { sizeLabel } from "../services/labels/numberLabels";
import { Meter } from "./Meter";

export function TransferMeter({ doneBytes, totalBytes }: Transfer): ReactNode {
  return (
    <Meter
      done={doneBytes}
      total={totalBytes}
      label={`${sizeLabel(doneBytes)} / ${sizeLabel(totalBytes)}`}
    />
  );
}
