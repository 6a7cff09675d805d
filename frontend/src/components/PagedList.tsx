import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PagedReading } from "../api/definePages";
import { corner, palette, space } from "../theme";
import { Card } from "./Card";
import { Loaded, Waiting } from "./Loaded";
import { useAction } from "./useAction";

interface PagedListProps<Item> {
  pages: PagedReading<Item>;
  keyOf(item: Item): string;
  row(item: Item): ReactElement;
  /** Stays above the rows, as a table's head does. */
  head?: ReactNode;
  /** Follows the last row. */
  foot?: ReactNode;
  blank: ReactNode;
}

function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A virtualised list in a card, which fills a `fixed` page and loads more as it is scrolled. */
export function PagedList<Item>({ pages, keyOf, row, head, foot, blank }: PagedListProps<Item>): ReactNode {
  const refresh = useAction(pages.refetch);
  return (
    <Loaded reading={pages}>
      {(items) =>
        items.length === 0 ? (
          <Card>{blank}</Card>
        ) : (
          <View style={styles.card}>
            {Boolean(head) && <View style={styles.head}>{head}</View>}
            <FlashList
              data={items}
              keyExtractor={keyOf}
              renderItem={({ item }) => row(item)}
              ItemSeparatorComponent={Divider}
              ListFooterComponent={
                pages.hasMore && !pages.failure ? <Waiting /> : <View style={styles.foot}>{foot}</View>
              }
              onEndReached={pages.loadMore}
              onEndReachedThreshold={1}
              refreshing={refresh.isBusy}
              onRefresh={refresh.run}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.rows}
            />
          </View>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  head: { paddingHorizontal: space.base, paddingTop: space.base },
  rows: { paddingHorizontal: space.base, paddingVertical: space.hair },
  foot: { paddingVertical: space.tight },
  divider: { height: 1, backgroundColor: palette.line },
});
