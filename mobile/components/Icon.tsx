import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactNode } from "react";
import glyphs from "../assets/icons/glyphs.json";
import font from "../assets/icons/icons.ttf";
import type { IconName } from "../constants/icons";
import { palette, type Colour } from "../constants/theme";

export type { IconName };

// `npm run icons` writes both files, as does every install.
const Glyph = createIconSet(glyphs satisfies Record<IconName, number>, "tackline-icons", font);

interface Props {
  name: IconName;
  colour?: Colour;
  size?: number;
}

/** Screen readers skip it: the control or text beside it carries the meaning. */
export function Icon({ name, colour = "ink", size = 26 }: Props): ReactNode {
  return <Glyph name={name} color={palette[colour]} size={size} aria-hidden />;
}
