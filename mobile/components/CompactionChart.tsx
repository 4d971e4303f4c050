import type { ReviewedTest, Stationing } from "@tackline/rules";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from "react-native";
import { SvgXml } from "react-native-svg";
import { TOUCH_SIZE, typeScale } from "../constants/theme";
import { chartSvg } from "../services/chart/chartSvg";
import { layOutChart, markNear } from "../services/chart/layOutChart";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface Props {
  tests: ReviewedTest[];
  stationing: Stationing;
  onOpenPin(pinId: string): void;
}

const HEIGHT = 160;
// Beyond this the figures on the axes would leave no room for the tests.
const LARGEST_FONT_SCALE = 1.4;
const WIDTH_BEFORE_LAYOUT = 300;

export function CompactionChart({ tests, stationing, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  const chart = useMemo(
    () =>
      layOutChart(tests, stationing, {
        width,
        height: HEIGHT * scale,
        fontSize: typeScale.small * scale,
      }),
    [tests, stationing, width, scale],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers can be laid out at no size.
    if (layout.width > 0) setWidth(layout.width);
  }

  function handleTap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const mark = chart && markNear(chart, locationX, locationY, TOUCH_SIZE / 2);
    if (mark) onOpenPin(mark.pinId);
  }

  if (!chart) return null;
  return (
    <Card>
      <AppText role="heading" bold>
        {t("tests.chart")}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t("tests.chartHint")}
        onLayout={handleLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleTap}
        style={styles.picture}
      >
        <SvgXml xml={chartSvg(chart).source} />
      </View>
      <AppText aria-hidden size="small" colour="muted">
        {t("tests.chartLegend")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A touch is located within the view that it lands on, which must be this one.
  picture: { overflow: "hidden", pointerEvents: "box-only" },
});
