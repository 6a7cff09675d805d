import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, serviceColour } from "../theme";

/** A service's colour, at the start of a row. */
export function ServiceStripe({ colour }: { colour: number }): ReactNode {
  return <View style={[styles.stripe, { backgroundColor: serviceColour(colour).edge }]} />;
}

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: "stretch", borderRadius: corner.full },
});
