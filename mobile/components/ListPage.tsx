import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../constants/styles";
import { corners, palette, space } from "../constants/theme";
import { Footer } from "./Footer";
import { Placeholder } from "./Placeholder";

interface Props<Item> {
  /** Undefined while they load. */
  items: Item[] | undefined;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Draws the items as the rows of one card, and not as a card each. */
  ruled?: boolean;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

function inColumn(content: ReactNode): ReactElement {
  return <View style={[commonStyles.column, commonStyles.stack, styles.item]}>{content}</View>;
}

function asRow(content: ReactNode, isFirst: boolean, isLast: boolean): ReactElement {
  return (
    <View style={[commonStyles.column, styles.row, isFirst && styles.first, isLast && styles.last]}>
      {content}
    </View>
  );
}

/** A list of any length, with its loading and empty states and pull to refresh. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  ruled,
  empty,
  header,
  footer,
  onRefresh,
  onEndReached,
}: Props<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  }

  return (
    <View style={styles.page}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) =>
          ruled
            ? asRow(renderItem(item), index === 0, item === items?.at(-1))
            : inColumn(renderItem(item))
        }
        ListHeaderComponent={header ? inColumn(header) : null}
        ListEmptyComponent={inColumn(items ? empty : <Placeholder />)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          padding: space.large,
          paddingBottom: space.tight + (footer ? 0 : bottom),
        }}
        refreshing={isRefreshing}
        onRefresh={onRefresh && handleRefresh}
        onEndReached={onEndReached}
      />
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  item: { paddingBottom: space.medium },
  row: {
    backgroundColor: palette.surface,
    borderColor: palette.rule,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: corners.card, borderTopRightRadius: corners.card },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
    borderBottomWidth: 1,
    marginBottom: space.medium,
  },
});
