import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { Icon, type IconName } from "../components/Icon";
import { Column } from "../components/layout";
import { ListRow } from "../components/ListRow";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { space } from "../theme";

const linesAtOnce = 50;

interface EffectRowProps<Item> {
  icon: IconName;
  title: string;
  detail?: string;
  items: Item[];
  lineOf(item: Item): string;
}

/** One figure of a preview, which opens into its lines. */
export function EffectRow<Item>({ items, lineOf, ...row }: EffectRowProps<Item>): ReactNode {
  const [shown, setShown] = useState(0);
  if (items.length === 0) return <ListRow {...row} />;
  return (
    <>
      <Tappable
        spoken={`${row.title}, ${shown ? "hide" : "show"} them`}
        onPress={() => setShown(shown ? 0 : linesAtOnce)}
      >
        <ListRow {...row} trailing={<Icon name={shown ? "chevron-up" : "chevron-down"} ink="faint" />} />
      </Tappable>
      {shown > 0 && (
        <Column gap="hair" style={styles.lines}>
          {items.slice(0, shown).map((item, index) => (
            <Text key={index} kind="detail" ink="text">
              {lineOf(item)}
            </Text>
          ))}
          {items.length > shown && (
            <Button label="Show more" kind="quiet" small onPress={() => setShown(shown + linesAtOnce)} />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingLeft: 48, paddingBottom: space.snug },
});
