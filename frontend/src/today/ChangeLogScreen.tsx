import { dayOf, timeOf } from "@studiolo/contract/time";
import type { ChangeSubject, LoggedChange } from "@studiolo/contract/today/changes";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { useClientCard } from "../cards/api";
import { Blank } from "../components/Blank";
import { Chips, type Option } from "../components/Chip";
import type { IconName } from "../components/Icon";
import { ListRow } from "../components/ListRow";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { goTo, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { useChanges } from "./api";

const icons: Record<ChangeSubject, IconName> = {
  booking: "check-square",
  pass: "credit-card",
  payment: "bar-chart-2",
  session: "calendar",
  client: "user",
  payroll: "briefcase",
};

function openerOf({ clientId, about, aboutId, otherCards }: LoggedChange): (() => void) | undefined {
  if (otherCards > 0)
    return () => (about === "pass" ? goTo("Closures") : goTo("SessionDetail", { sessionId: aboutId }));
  if (clientId) return () => goTo("ClientCard", { clientId });
  return about === "payroll" ? () => goTo("Payroll") : undefined;
}

function ChangeRow({ change }: { change: LoggedChange }): ReactNode {
  const { studio, words } = useStudio();
  const { personName, otherCards, summary, at } = change;
  const people = personName && otherCards > 0 ? `${personName} and ${otherCards} more` : personName;
  const author = { staff: change.staffName, client: `the ${words.client}`, system: "Studiolo" }[change.by];
  const signature = `${dateText(dayOf(at, studio.timeZone))}, ${timeOf(at, studio.timeZone)}, by ${author}`;
  return (
    <ListRow
      icon={icons[change.about]}
      title={people ?? summary}
      detail={people ? summary : undefined}
      spoken={[people, summary, signature].filter(Boolean).join(". ")}
      onPress={openerOf(change)}
    >
      <Text kind="detail" ink="faint">
        {signature}
      </Text>
    </ListRow>
  );
}

export function ChangeLogScreen(): ReactNode {
  const { clientId } = useParams<"ChangeLog">();
  const { studio, words } = useStudio();
  const [about, setAbout] = useState<ChangeSubject>();
  const card = useClientCard(clientId ? { clientId } : null).data;
  const pages = useChanges({ clientId, about });
  const ofCards: Option<ChangeSubject | undefined>[] = [
    { value: undefined, label: "All" },
    { value: "booking", label: "Bookings" },
    { value: "pass", label: "Passes" },
    { value: "payment", label: "Payments" },
    { value: "client", label: "Cards" },
  ];
  const ofStudio: Option<ChangeSubject>[] = [
    { value: "session", label: words.Sessions },
    { value: "payroll", label: "Payroll" },
  ];

  return (
    <Page area={clientId ? words.Client : "Studio"} title="Change log" lead={card?.name} narrow fixed>
      <Chips
        spoken="Subject"
        options={clientId ? ofCards : [...ofCards, ...ofStudio]}
        value={about}
        onChange={setAbout}
        scrolls
      />
      <ZoneNote timeZone={studio.timeZone} />
      <PagedList
        key={about}
        pages={pages}
        keyOf={({ seq }) => String(seq)}
        row={(change) => (
          <ChangeRow change={clientId ? { ...change, clientId: null, personName: null } : change} />
        )}
        blank={
          <Blank
            icon="list"
            title="No changes yet"
            text="Who changed a booking, pass or payment, and when, is recorded here."
          />
        }
      />
    </Page>
  );
}
