import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Column } from "../components/layout";
import { Waiting } from "../components/Loaded";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { usePass } from "../passes/api";
import { PassFace } from "../passes/PassFace";
import type { Purchase, Stage } from "./usePurchase";

function messageOf(stage: Exclude<Stage, "confirming">, startOver: () => void): ComponentProps<typeof Blank> {
  const home = { label: "Back to Home", onPress: () => goTo("Home") };
  switch (stage) {
    case "paid":
      return {
        icon: "check",
        title: "Your pass is ready",
        text: "The payment went through. A visit comes off each time that you attend.",
        actions: [{ label: "Book a visit", onPress: () => goTo("Book") }, home],
      };
    case "slow":
      return {
        icon: "clock",
        title: "This payment is taking a while",
        text: "Do not pay again. You can close the app: we will tell you as soon as it is settled.",
        actions: [home],
      };
    case "unsent":
      return {
        icon: "wifi-off",
        title: "Waiting for a connection",
        text: "Do not pay again. Your pass is issued once the payment is confirmed, even if you close the app.",
      };
    case "declined":
      return {
        icon: "x",
        title: "The payment was declined",
        text: "No pass was issued. Try another way to pay, or buy the pass at the studio.",
        actions: [{ label: "Try again", onPress: startOver }, home],
      };
    case "mismatch":
      return {
        icon: "alert-triangle",
        title: "The payment does not match this order",
        text: "No pass was issued. If you were charged, the studio can put it right.",
        actions: [{ label: "Message the studio", onPress: () => goTo("Chat") }, home],
      };
  }
}

export function PurchaseOutcome({ stage, order, startOver }: Purchase & { stage: Stage }): ReactNode {
  const pass = usePass(order?.passId ? { passId: order.passId } : null).data;
  return (
    <>
      <Card>
        <View role="status">
          {stage === "confirming" ? (
            <Column>
              <Text kind="heading" align="center">
                Confirming your payment
              </Text>
              <Waiting />
            </Column>
          ) : (
            <Blank {...messageOf(stage, startOver)} />
          )}
        </View>
      </Card>
      {pass && <PassFace pass={pass} caption={pass.clientName} />}
    </>
  );
}
