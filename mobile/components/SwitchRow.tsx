import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface Props extends Pick<ListRowProps, "title" | "detail" | "icon"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which a glove can hit. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={isOn}
      end={
        <Icon
          name={isOn ? "toggle-switch" : "toggle-switch-off-outline"}
          colour={isOn ? "action" : "muted"}
          size={44}
        />
      }
      onPress={() => onChange(!isOn)}
    />
  );
}
