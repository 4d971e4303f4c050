import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, SHADOW, TOUCH_SIZE, type Colour } from "../constants/theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  colour?: Colour;
  /** On a white disc, for use over a map or a picture. */
  floats?: boolean;
  count?: number;
}

export function IconButton({ icon, label, onPress, colour, floats, count = 0 }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, floats && styles.disc]}
    >
      <Icon name={icon} colour={colour} size={28} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  disc: { backgroundColor: palette.surface, borderRadius: TOUCH_SIZE / 2, boxShadow: SHADOW },
  count: { position: "absolute", top: 2, right: 0 },
});
