import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { countText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../components/Icon";
import { RowList } from "../components/ListRow";
import { Sheet } from "../components/overlays/Sheet";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { SessionRow } from "../sessions/SessionRow";
import { useStudio } from "../store/hooks";
import { palette, space } from "../theme";

/** Their time is free again, so they stand under the grid and not in it. */
export function CancelledSessions({ sessions }: { sessions: ListedSession[] }): ReactNode {
  const { words } = useStudio();
  const [isOpen, setIsOpen] = useState(false);
  if (sessions.length === 0) return null;
  const label = countText(sessions.length, `cancelled ${words.session}`, `cancelled ${words.sessions}`);

  function open(sessionId: string): void {
    setIsOpen(false);
    goTo("SessionDetail", { sessionId });
  }

  return (
    <>
      <Tappable spoken={label} onPress={() => setIsOpen(true)} style={styles.line}>
        <Text kind="label">{label}</Text>
        <Icon name="chevron-right" size={14} />
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowList>
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} showDay onPress={() => open(session.id)} />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
