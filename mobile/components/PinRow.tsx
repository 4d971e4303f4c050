import { resultOf, type Pin, type Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { PIN_ICONS } from "../constants/pins";
import { dotted } from "../services/labels/numberLabels";
import { pinName } from "../services/labels/pinLabels";
import { placeLabel } from "../services/labels/placeLabels";
import { ListRow } from "./ListRow";
import { ResultBadge } from "./ResultBadge";

interface Props {
  pin: Pin;
  stationing: Stationing | null;
  /** Two offline phones can record the same test number. The author tells them apart. */
  author: string | undefined;
  onPress(): void;
}

export function PinRow({ pin, stationing, author, onPress }: Props): ReactNode {
  return (
    <ListRow
      icon={PIN_ICONS[pin.type]}
      iconColour={pin.type}
      title={pinName(pin)}
      detail={dotted(placeLabel(pin, stationing), author)}
      end={
        (pin.gauge ?? pin.core) && (
          <ResultBadge result={resultOf(pin)} isRollingCheck={pin.gauge?.rollingCheck} />
        )
      }
      onPress={onPress}
    />
  );
}
