import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../constants/styles";
import { palette, space } from "../constants/theme";
import { Footer } from "./Footer";
import { Placeholder } from "./Placeholder";

interface Props<Item> {
  /** Undefined while they load. */
  items: Item[] | undefined;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

function inColumn(content: ReactNode): ReactElement {
  return <View style={[commonStyles.column, commonStyles.stack, styles.item]}>{content}</View>;
}

/** A list of any length, with its loading and empty states and pull to refresh. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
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
        renderItem={({ item }) => inColumn(renderItem(item))}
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
});
