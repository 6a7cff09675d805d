import type { FlaggedBooking } from "@studiolo/contract/regulars/routes";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Column, Row } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { space } from "../theme";
import { useFlaggedBookings, useReleasePlace } from "./api";

function FlaggedRow({ booking }: { booking: FlaggedBooking }): ReactNode {
  const { studio, money } = useStudio();
  const releasePlace = useReleasePlace();
  const { id, sessionId, clientName, nextInLine, bill } = booking;
  const keepLabel = bill.cover ? "Keep the visit" : `Keep the ${money(bill.paid)} paid`;

  async function release(keepVisit: boolean): Promise<void> {
    await releasePlace({ bookingId: id, keepVisit });
    showToast(keepVisit ? `Place released, ${bill.cover ? "visit" : "payment"} kept` : "Place released free");
  }

  return (
    <Column gap="none" style={styles.row}>
      <ListRow
        title={clientName}
        detail={`${booking.serviceName}, ${momentText(booking.start, studio.timeZone)}`}
        onPress={() => goTo("SessionDetail", { sessionId })}
      >
        <Text kind="label" ink={nextInLine ? "good" : "faint"}>
          {nextInLine ? `${nextInLine} would take the place` : "Nobody is waiting for the place"}
        </Text>
      </ListRow>
      <Row wrap>
        <Button
          label="Release free"
          spoken={`Release free: ${clientName}`}
          kind="good"
          small
          grow
          onPress={() => release(false)}
        />
        {(bill.cover !== null || bill.paid > 0) && (
          <Button
            label={keepLabel}
            spoken={`${keepLabel}: ${clientName}`}
            kind="secondary"
            small
            grow
            onPress={() => release(true)}
          />
        )}
      </Row>
    </Column>
  );
}

/** Those who said after the deadline that they cannot come. It draws nothing while there are none. */
export function CannotComeCard(): ReactNode {
  const { data, failure, refetch } = useFlaggedBookings({});
  if (failure?.kind === "broken") {
    return (
      <Banner
        tone="caution"
        text="Late cancellations did not load."
        action={{ label: "Retry", onPress: refetch }}
      />
    );
  }
  if (!data?.items.length) return null;
  return (
    <Card title="Can't come" testID="cannot-come">
      <RowList>
        {data.items.map((booking) => (
          <FlaggedRow key={booking.id} booking={booking} />
        ))}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.tight },
});
