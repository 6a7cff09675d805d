import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { corner, palette, space } from "../theme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface TableColumn<Item> {
  title: string;
  /** Its share of the width; 1 by default. */
  share?: number;
  align?: "right";
  cell(item: Item): ReactNode;
}

function cellStyle<Item>({ share = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    flex: share,
    minWidth: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    justifyContent: align ? "flex-end" : "flex-start",
  };
}

/** Tables are for screens with the sidebar; narrower ones show `ListRow`s. */
export function TableHead<Item>({ columns }: { columns: TableColumn<Item>[] }): ReactNode {
  return (
    <View style={[styles.line, styles.head]}>
      {columns.map((column) => (
        <View key={column.title} style={cellStyle(column)}>
          <Text kind="caps" ink="second">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: TableColumn<Item>[];
  item: Item;
  spoken: string;
  onPress(): unknown;
}

export function TableRow<Item>({ columns, item, spoken, onPress }: TableRowProps<Item>): ReactNode {
  return (
    <Tappable spoken={spoken} onPress={onPress} style={[styles.line, styles.row]}>
      {columns.map((column) => {
        const content = column.cell(item);
        return (
          <View key={column.title} style={cellStyle(column)}>
            {typeof content === "object" ? content : <Text>{content}</Text>}
          </View>
        );
      })}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.base,
    paddingHorizontal: space.snug,
    paddingVertical: 10,
  },
  head: { borderRadius: corner.small, backgroundColor: palette.navyWash },
  row: { minHeight: 56 },
});
