import type { ChangeRequest } from "@studiolo/contract/requests/shapes";
import type { ReactNode } from "react";
import type { PagedReading } from "../api/definePages";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { allOf, Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { ZoneNote } from "../components/ZoneNote";
import { goTo } from "../navigation/goTo";
import { useServices } from "../services/api";
import { useStudio } from "../store/hooks";
import { useRequestPages } from "./api";
import { RequestCard } from "./RequestCard";

const decidedAtOnce = 10;

function RequestList({ title, pages }: { title: string; pages: PagedReading<ChangeRequest> }): ReactNode {
  if (!pages.data?.length) return null;
  return (
    <>
      <Text kind="caps" level={2} ink="navy">
        {title}
      </Text>
      {pages.data.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {pages.hasMore && (
        <Button label="Show more" spoken={`Show more: ${title}`} kind="secondary" onPress={pages.loadMore} />
      )}
    </>
  );
}

export function RequestsScreen(): ReactNode {
  const { studio, words, role } = useStudio();
  const pending = useRequestPages({ status: "pending" });
  const decided = useRequestPages({ status: "decided", limit: decidedAtOnce });
  const all = allOf({ pending, decided, services: useServices({}) });
  const askForTimeOff = { label: "Ask for time off", onPress: () => goTo("RequestTimeOff") };
  const whereTheyComeFrom =
    role === "manager"
      ? `When a ${words.trainer} asks to change their schedule, you decide here.`
      : `When you add, edit or cancel ${words.aSession}, it waits here for a manager.`;

  return (
    <Page
      area="Every day"
      title="Requests"
      action={role === "trainer" ? askForTimeOff : undefined}
      onRefresh={all.refetch}
      narrow
    >
      <ZoneNote timeZone={studio.timeZone} />
      <Loaded reading={all}>
        {(loaded) => (
          <>
            {loaded.pending.length === 0 && (
              <Blank icon="check-circle" title="No requests are waiting" text={whereTheyComeFrom} />
            )}
            <RequestList title="Waiting" pages={pending} />
            <RequestList title="Decided" pages={decided} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
