import type { TimeOffWithCover, WorkingHours } from "@studiolo/contract/availability/routes";
import { timeOffText } from "@studiolo/contract/availability/timeOffText";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { IconButton } from "../components/IconButton";
import { Column } from "../components/layout";
import { ListRow, RowList } from "../components/ListRow";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { CoverBanner } from "../staff/CoverBanner";
import { useStudio } from "../store/hooks";
import { space } from "../theme";
import { useRemoveTimeOff } from "./api";
import { TimeOffSheet } from "./TimeOffSheet";

function ManagedTimeOff({ entry }: { entry: TimeOffWithCover }): ReactNode {
  const removeTimeOff = useRemoveTimeOff();
  const { id: timeOffId, staffId, from, to, note, sessionsToCover } = entry;
  const when = timeOffText(entry);

  async function remove(): Promise<void> {
    const isSure = await askFirst({
      title: "Remove this time off?",
      text: `${when} can then be booked again.`,
      confirmLabel: "Remove time off",
      isDestructive: true,
    });
    if (!isSure) return;
    await removeTimeOff({ timeOffId });
    showToast("Time off removed");
  }

  return (
    <Column gap="none" style={sessionsToCover > 0 && styles.withBanner}>
      <ListRow
        title={when}
        detail={note}
        action={<IconButton bare icon="trash-2" spoken={`Remove time off, ${when}`} onPress={remove} />}
      />
      <CoverBanner count={sessionsToCover} filter={{ staffId, from, to }} />
    </Column>
  );
}

export function TimeOffCard({ hours: { staffId, timeOff } }: { hours: WorkingHours }): ReactNode {
  const isManager = useStudio().role === "manager";
  const [isAdding, setIsAdding] = useState(false);
  const add = isManager
    ? { label: "Add time off", onPress: () => setIsAdding(true) }
    : { label: "Ask for time off", onPress: () => goTo("RequestTimeOff") };
  return (
    <Card title="Time off">
      {timeOff.length === 0 ? (
        <Text ink="second">No time off is planned.</Text>
      ) : (
        <RowList>
          {timeOff.map((entry) =>
            isManager ? (
              <ManagedTimeOff key={entry.id} entry={entry} />
            ) : (
              <ListRow key={entry.id} title={timeOffText(entry)} detail={entry.note} />
            ),
          )}
        </RowList>
      )}
      <Button kind="secondary" icon="plus" {...add} />
      {isAdding && <TimeOffSheet staffId={staffId} onClose={() => setIsAdding(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  withBanner: { paddingBottom: space.snug },
});
