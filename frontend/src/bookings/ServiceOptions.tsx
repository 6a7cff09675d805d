import type { Service } from "@studiolo/contract/services/routes";
import { durationText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Icon } from "../components/Icon";
import { Column } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { useLayout } from "../components/useLayout";
import { ServiceStripe } from "../services/ServiceStripe";
import { useStudio } from "../store/hooks";
import { corner, palette, space } from "../theme";

interface ServiceOptionsProps {
  services: Service[];
  chosen?: Service;
  /** A second tap on the chosen service takes the choice back. */
  onChoose(serviceId: string | undefined): void;
  /** On a phone, the cards then keep to one line, so that the timetable stays in view. */
  isAboveTimetable: boolean;
}

export function ServiceOptions({
  services,
  chosen,
  onChoose,
  isAboveTimetable,
}: ServiceOptionsProps): ReactNode {
  const { money } = useStudio();
  const { isPhone } = useLayout();
  const isOneLine = isPhone && isAboveTimetable && !chosen;

  const cards = (isPhone && chosen ? [chosen] : services).map((service) => {
    const isChosen = service.id === chosen?.id;
    const terms = `${durationText(service.durationMin)} · ${money(service.price)}`;
    return (
      <Tappable
        key={service.id}
        role="radio"
        spoken={`${service.name}, ${terms}`}
        isChosen={isChosen}
        onPress={() => onChoose(isChosen ? undefined : service.id)}
        style={[styles.card, isChosen && styles.chosen, isOneLine && styles.inLine]}
      >
        <ServiceStripe colour={service.colour} />
        <Column gap="none" style={styles.words}>
          <Text kind="strong">{service.name}</Text>
          <Text kind="detail">{terms}</Text>
        </Column>
        {!isChosen && !isOneLine && <Icon name="chevron-right" ink="faint" />}
        {isChosen && services.length > 1 && <Icon name="x" ink="action" />}
      </Tappable>
    );
  });

  return isOneLine ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Service"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {cards}
    </ScrollView>
  ) : (
    <Column gap="tight" role="radiogroup" aria-label="Service">
      {cards}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    padding: space.snug,
    paddingRight: space.base,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.white,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.actionTint },
  words: { flexGrow: 1, flexShrink: 1 },
  inLine: { maxWidth: 240 },
  // The line runs to the screen's edges, which shows that it scrolls.
  line: { flexGrow: 0, marginHorizontal: -space.base },
  lineContent: { gap: space.tight, paddingHorizontal: space.base },
});
