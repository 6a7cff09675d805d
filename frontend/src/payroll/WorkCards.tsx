import { rateOn } from "@studiolo/contract/payroll/rateOn";
import type { PayRate, PayStatement, WorkedSession } from "@studiolo/contract/payroll/shapes";
import { durationText, momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

const firstShown = 8;

function SessionLines({ sessions, rates }: { sessions: WorkedSession[]; rates: PayRate[] }): ReactNode {
  const { studio, money } = useStudio();
  const [isWhole, setIsWhole] = useState(false);
  const shown = isWhole ? sessions : sessions.slice(0, firstShown);

  /** The quantity that the day's rate multiplies. */
  function measure({ date, attended, durationMin, visitValue }: WorkedSession): string {
    const measures = {
      session: `${attended} attended`,
      hour: durationText(durationMin),
      percent: money(Math.round(visitValue)),
    };
    return measures[rateOn(rates, date)?.rateType ?? "session"];
  }

  return (
    <>
      <RowList>
        {shown.map((session) => (
          <ListRow
            key={session.id}
            title={session.serviceName}
            detail={momentText(session.start, studio.timeZone)}
            trailing={session.attended > 0 && <Text kind="label">{measure(session)}</Text>}
            onPress={() => goTo("SessionDetail", { sessionId: session.id })}
          />
        ))}
      </RowList>
      {shown.length < sessions.length && (
        <Button
          small
          kind="secondary"
          label={`Show all ${sessions.length}`}
          onPress={() => setIsWhole(true)}
        />
      )}
    </>
  );
}

export function WorkCards({ statement: { worked, rates } }: { statement: PayStatement }): ReactNode {
  const { studio, words } = useStudio();
  const counted = worked.filter(({ attended }) => attended > 0);
  const unmarked = worked.filter(({ attended }) => attended === 0);
  return (
    <>
      {unmarked.length > 0 && (
        <Card title="Not counted yet">
          <Text ink="second">Attendance still has to be marked.</Text>
          <SessionLines sessions={unmarked} rates={rates} />
        </Card>
      )}
      <Card title={`Counted ${words.sessions}`}>
        {counted.length === 0 ? (
          <Text ink="second">
            None this month. {words.Sessions} count once someone is marked as attended.
          </Text>
        ) : (
          <SessionLines sessions={counted} rates={rates} />
        )}
      </Card>
      {worked.length > 0 && <ZoneNote timeZone={studio.timeZone} />}
    </>
  );
}
