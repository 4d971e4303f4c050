import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "./ListRow";

interface Props extends Pick<ListRowProps, "title" | "detail" | "onPress"> {
  isChosen: boolean;
}

/** One of several rows, of which one is chosen. */
export function OptionRow({ isChosen, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="radio"
      aria-checked={isChosen}
      icon={isChosen ? "radiobox-marked" : "radiobox-blank"}
    />
  );
}
