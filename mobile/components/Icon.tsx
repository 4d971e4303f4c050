import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { palette, type Colour } from "../constants/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Screen readers skip it: the control or text beside it carries the meaning. */
export function Icon({ name, colour = "ink", size = 26 }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} color={palette[colour]} size={size} aria-hidden />;
}
