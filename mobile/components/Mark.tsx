import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { MARK_PATH } from "../constants/mark";
import { palette } from "../constants/theme";

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={MARK_PATH} fill={palette.action} fillRule="evenodd" />
    </Svg>
  );
}
