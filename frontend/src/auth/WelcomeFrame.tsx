import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IsOnSurface } from "../components/Card";
import { Icon, type IconName } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { Mark } from "../components/Mark";
import { Text } from "../components/Text";
import { useLayout } from "../components/useLayout";
import { corner, palette, space } from "../theme";

const headline = "Your studio, in your pocket.";
const points: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "calendar",
    title: "Book in seconds",
    text: "Free places, waitlists and reminders, always up to date.",
  },
  {
    icon: "credit-card",
    title: "Money that adds up",
    text: "Passes, payments and pay, with the lines behind every figure.",
  },
  {
    icon: "heart",
    title: "Free, with no ads",
    text: "For sports, beauty and education, with a website included.",
  },
];

function Introduction(): ReactNode {
  return (
    <Column role="complementary" gap="wide" style={styles.panel}>
      <Mark onNavy />
      <Text kind="display" ink="white" style={styles.headline}>
        {headline}
      </Text>
      <Column gap="base">
        {points.map(({ icon, title, text }) => (
          <Row key={title} gap="snug">
            <View style={styles.pointIcon}>
              <Icon name={icon} ink="white" />
            </View>
            <Column grow gap="none">
              <Text kind="strong" ink="white">
                {title}
              </Text>
              <Text kind="detail" ink="onNavyFaint">
                {text}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

export interface WelcomeFrameProps {
  title: string;
  lead: string;
  children: ReactNode;
  footer?: ReactNode;
}

/** The frame of the screens that come before the app itself. */
export function WelcomeFrame({ title, lead, children, footer }: WelcomeFrameProps): ReactNode {
  const { isPhone } = useLayout();
  return (
    <SafeAreaView style={styles.screen}>
      {!isPhone && <Introduction />}
      <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
        <Column gap="loose" style={styles.middle}>
          {isPhone && <Mark />}
          {isPhone && <Text kind="display">{headline}</Text>}
          <Column gap="base" style={styles.card}>
            <Column gap="hair">
              <Text kind="title" ink="text" level={1}>
                {title}
              </Text>
              <Text ink="second">{lead}</Text>
            </Column>
            <IsOnSurface value>{children}</IsOnSurface>
          </Column>
          {footer}
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row", backgroundColor: palette.page },
  panel: {
    width: "42%",
    justifyContent: "center",
    paddingHorizontal: "4.5%",
    backgroundColor: palette.navyDeep,
  },
  headline: { fontSize: 38, lineHeight: 44 },
  pointIcon: { padding: 10, borderRadius: corner.control, backgroundColor: palette.navyRaised },
  scroll: { flexGrow: 1, justifyContent: "center", padding: space.base },
  middle: { width: "100%", maxWidth: 480, alignSelf: "center" },
  card: {
    padding: space.loose,
    borderRadius: corner.feature,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
});
