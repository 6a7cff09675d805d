import type { SessionToCover } from "@studiolo/contract/closures/routes";
import { limits } from "@studiolo/contract/limits";
import type { StaffMember } from "@studiolo/contract/staff/routes";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { Text } from "../components/Text";
import { SessionRow } from "../sessions/SessionRow";
import { sessionCountText } from "../sessions/sessionWording";
import { useStudio } from "../store/hooks";
import { space } from "../theme";
import { SubstituteSheet, type CoverChoices } from "./SubstituteSheet";

interface CoverListProps {
  sessions: SessionToCover[];
  team: StaffMember[];
  choices: CoverChoices;
  onChange(choices: CoverChoices): void;
}

export function CoverList({ sessions, team, choices, onChange }: CoverListProps): ReactNode {
  const { words } = useStudio();
  const [choosingFor, setChoosingFor] = useState<SessionToCover[] | null>(null);
  const nameOf = (staffId: string): string => team.find(({ id }) => id === staffId)?.name ?? words.Trainer;

  function pillOf(choice: string | null | undefined): ReactNode {
    if (choice === undefined) return <StatusPill label="Not decided" tone="caution" />;
    if (choice === null) return <StatusPill label="To be cancelled" tone="danger" />;
    return <StatusPill label={`${nameOf(choice)} takes it`} tone="good" />;
  }

  function choose(chosen: CoverChoices): void {
    setChoosingFor(null);
    onChange({ ...choices, ...chosen });
  }

  return (
    <Card
      title={`${sessionCountText(sessions.length, words)} to cover`}
      link={
        sessions.length > 1 ? { label: "Choose for all", onPress: () => setChoosingFor(sessions) } : undefined
      }
    >
      <RowList>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} showDay onPress={() => setChoosingFor([session])}>
            <Row style={styles.choice}>{pillOf(choices[session.id])}</Row>
          </SessionRow>
        ))}
      </RowList>
      {sessions.length === limits.pageRows && (
        <Text kind="detail">Later ones appear once these are arranged.</Text>
      )}
      {choosingFor && (
        <SubstituteSheet
          sessions={choosingFor}
          nameOf={nameOf}
          onChoose={choose}
          onClose={() => setChoosingFor(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { marginTop: space.hair },
});
