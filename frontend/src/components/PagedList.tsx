import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PagedReading } from "../api/definePages";
import { corner, palette, space } from "../theme";
import { Card } from "./Card";
import { Loaded, Waiting } from "./Loaded";
import { useAction } from "./useAction";

interface PagedListProps<Item> {
  pages: PagedReading<Item>;
  /** Without it each place keeps its row, so a browser still reads them in order after a search has resorted them. */
  keyOf?(item: Item): string;
  row(item: Item): ReactElement;
  /** Stays above the rows, as a table's head does. */
  head?: ReactNode;
  blank: ReactNode;
  /** A new one takes the list back to its top. Unlike a new key, it lets the drawn rows be reused. */
  subject?: string;
}

function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A virtualised list in a card, which fills a `fixed` page and loads more as it is scrolled. */
export function PagedList<Item>({
  pages,
  keyOf,
  row,
  head,
  blank,
  subject,
}: PagedListProps<Item>): ReactNode {
  const refresh = useAction(pages.refetch);
  const list = useRef<FlashListRef<Item>>(null);
  const renderItem = useCallback(({ item }: { item: Item }) => row(item), [row]);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [subject]);
  return (
    <Loaded reading={pages}>
      {(items) =>
        items.length === 0 ? (
          <Card>{blank}</Card>
        ) : (
          <View style={styles.frame}>
            {Boolean(head) && <View style={styles.head}>{head}</View>}
            <FlashList
              ref={list}
              data={items}
              keyExtractor={keyOf}
              renderItem={renderItem}
              ItemSeparatorComponent={Divider}
              ListFooterComponent={
                pages.hasMore && !pages.failure ? <Waiting /> : <View style={styles.foot} />
              }
              onEndReached={pages.loadMore}
              onEndReachedThreshold={1}
              refreshing={refresh.isBusy}
              onRefresh={refresh.run}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={head ? styles.rows : styles.wholeCard}
            />
          </View>
        )
      }
    </Loaded>
  );
}

// The rows carry the card's surface, so that it ends where a short list does.
const surface = {
  paddingHorizontal: space.base,
  borderWidth: 1,
  borderColor: palette.line,
  backgroundColor: palette.white,
};
const roundTop = { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card };
const roundFoot = { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card };

const styles = StyleSheet.create({
  frame: { ...roundTop, flex: 1, overflow: "hidden" },
  head: { ...surface, ...roundTop, paddingTop: space.base, borderBottomWidth: 0 },
  rows: { ...surface, ...roundFoot, paddingVertical: space.hair, borderTopWidth: 0 },
  wholeCard: { ...surface, paddingVertical: space.hair, borderRadius: corner.card },
  foot: { paddingVertical: space.tight },
  divider: { height: 1, backgroundColor: palette.line },
});
