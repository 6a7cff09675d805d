import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { PagedReading } from "../api/definePages";
import { corner, palette, space } from "../theme";
import { Card } from "./Card";
import { Loaded, Waiting, waitingHeight } from "./Loaded";
import { useAction } from "./useAction";
import { useSteady } from "./useSteady";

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

function EndFoot(): ReactNode {
  return <View style={styles.foot} />;
}

function WaitingFoot(): ReactNode {
  return (
    <View style={styles.waiting}>
      <Waiting />
    </View>
  );
}

// The list measures its rows at each drawing, so a request that only begins must not redraw it.
const SteadyList = memo(FlashList) as typeof FlashList;
const neverShifts = { disabled: true };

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
  const loadMore = useSteady(pages.loadMore);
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
            <SteadyList
              ref={list}
              data={items}
              keyExtractor={keyOf}
              renderItem={renderItem}
              ItemSeparatorComponent={Divider}
              ListFooterComponent={pages.hasMore && !pages.failure ? WaitingFoot : EndFoot}
              onEndReached={loadMore}
              onEndReachedThreshold={1}
              refreshing={refresh.isBusy}
              onRefresh={refresh.run}
              maintainVisibleContentPosition={neverShifts}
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
  // A browser would turn the spinner at every frame, even far out of view.
  waiting: { height: waitingHeight, ...(Platform.OS === "web" && { contentVisibility: "auto" }) },
  divider: { height: 1, backgroundColor: palette.line },
});
