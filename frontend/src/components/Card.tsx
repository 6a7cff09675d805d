import { Card as GluestackCard } from "@gluestack-ui/themed";
import { createContext, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { corner, palette, space } from "../theme";
import { Row } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { weekWidth } from "./WeekWide";

/** True inside a card or a sheet, where a further card would be a box in a box. */
export const IsOnSurface = createContext(false);

interface CardProps {
  title?: string;
  link?: { label: string; spoken?: string; onPress(): unknown };
  /** The dark feature card. Its content uses the `white` and `onNavy` inks. */
  dark?: boolean;
  /** It has a `WeekWide` in it, so it runs from edge to edge on the smallest phones. */
  holdsWeek?: boolean;
  children: ReactNode;
  testID?: string;
}

export function Card({ title, link, dark, holdsWeek, children, testID }: CardProps): ReactNode {
  const isCramped = useWindowDimensions().width < weekWidth + 2 * space.loose;
  return (
    <GluestackCard
      variant="outline"
      style={[styles.card, dark && styles.dark, holdsWeek && isCramped && styles.edgeToEdge]}
      testID={testID}
    >
      {title !== undefined && (
        <Row spread>
          <Text kind="caps" level={2} ink={dark ? "onNavyFaint" : "navy"}>
            {title}
          </Text>
          {link && (
            <Tappable spoken={link.spoken ?? link.label} onPress={link.onPress} style={styles.link}>
              <Text kind="label" ink={dark ? "white" : "action"}>
                {link.label}
              </Text>
            </Tappable>
          )}
        </Row>
      )}
      <IsOnSurface value>{children}</IsOnSurface>
    </GluestackCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.snug,
    padding: space.base,
    borderRadius: corner.card,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  dark: {
    padding: space.loose,
    borderRadius: corner.feature,
    borderColor: palette.navyDeep,
    backgroundColor: palette.navyDeep,
  },
  edgeToEdge: { marginHorizontal: -space.base, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  // The link keeps its full target without making the title line taller.
  link: { marginVertical: -14, alignItems: "flex-end", justifyContent: "center" },
});
