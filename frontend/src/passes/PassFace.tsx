import type { Pass } from "@studiolo/contract/passes/shapes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../components/Card";
import { Column, Row } from "../components/layout";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { corner, palette } from "../theme";
import { expiryText, freezeText, statusLook } from "./labels";

const mostNotches = 20;

/** One notch for each visit, as on a punch card. A long pass gets a plain bar. */
function VisitMeter({ left, total }: { left: number; total: number }): ReactNode {
  const notches = Array.from({ length: total }, (_, index) => ({ flex: 1, isLeft: index < left }));
  const halves = [
    { flex: left, isLeft: true },
    { flex: total - left, isLeft: false },
  ];
  return (
    <Row gap="hair" aria-hidden>
      {(total <= mostNotches ? notches : halves).map(({ flex, isLeft }, index) => (
        <View key={index} style={[styles.notch, { flex }, isLeft && styles.left]} />
      ))}
    </Row>
  );
}

function VisitsLeft({ left, total }: { left: number; total: number }): ReactNode {
  return (
    <>
      <Row style={styles.count}>
        <Text kind="hero" ink="white" testID="visits-left">
          {left}
        </Text>
        <Text ink="onNavy">{`of ${countText(total, "visit")} left`}</Text>
      </Row>
      <VisitMeter left={left} total={total} />
    </>
  );
}

/** The pass as a dark card. `caption` says whose or where it is. */
export function PassFace({ pass, caption }: { pass: Pass; caption: string }): ReactNode {
  const { visits, visitsLeft } = pass;
  const notes = [freezeText(pass), pass.shared && "Shared with the family"].filter(Boolean);
  return (
    <Card dark testID="pass-face">
      <Row style={styles.top}>
        <Column grow gap="none">
          <Text kind="caps" ink="onNavyFaint">
            {caption}
          </Text>
          <Text kind="heading" ink="white">
            {pass.name}
          </Text>
        </Column>
        <StatusPill {...statusLook(pass)} />
      </Row>
      {visitsLeft === null ? (
        <Text kind="display" ink="white">
          Unlimited visits
        </Text>
      ) : (
        <VisitsLeft left={visitsLeft} total={Math.max(visitsLeft, visits ?? 0)} />
      )}
      <Column gap="none">
        <Text kind="strong" ink="onNavy">
          {expiryText(pass)}
        </Text>
        {notes.length > 0 && (
          <Text kind="detail" ink="onNavyFaint">
            {notes.join(" · ")}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  count: { alignItems: "baseline" },
  notch: { height: 6, borderRadius: corner.full, backgroundColor: palette.navyRaised },
  left: { backgroundColor: palette.cyan },
});
