import { CommonActions, useNavigation } from "@react-navigation/native";
import { shiftMonth, toMonth, type Month } from "@studiolo/contract/payroll/months";
import { month as monthSchema } from "@studiolo/contract/values";
import { monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../components/IconButton";
import { Row } from "../components/layout";
import { Text } from "../components/Text";
import { useLayout } from "../components/useLayout";
import { useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

/** The month in the screen's address, or the present one. */
export function useShownMonth(): Month {
  const { today } = useStudio();
  return monthSchema.catch(toMonth(today)).parse(useParams<"Payroll">().month);
}

export function MonthSwitch(): ReactNode {
  const month = useShownMonth();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const move = (months: number): void =>
    navigation.dispatch(CommonActions.setParams({ month: shiftMonth(month, months) }));
  return (
    <Row spread style={!isPhone && styles.compact}>
      <IconButton icon="chevron-left" spoken="Previous month" onPress={() => move(-1)} />
      <Text kind="heading" aria-live="polite">
        {monthText(month)}
      </Text>
      <IconButton icon="chevron-right" spoken="Next month" onPress={() => move(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { maxWidth: 280 },
});
