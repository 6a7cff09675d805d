import { CommonActions, useNavigation } from "@react-navigation/native";
import { monthsLater, toMonth, type Month } from "@studiolo/contract/payroll/months";
import { month as monthSchema } from "@studiolo/contract/values";
import { monthText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pager } from "../components/Pager";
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
    navigation.dispatch(CommonActions.setParams({ month: monthsLater(month, months) }));
  return (
    <View style={!isPhone && styles.compact}>
      <Pager title={monthText(month)} unit="month" onStep={move} />
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { maxWidth: 280 },
});
