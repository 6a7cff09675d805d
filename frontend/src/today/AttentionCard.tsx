import type { StudioDay } from "@studiolo/contract/today/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { goTo } from "../navigation/goTo";
import { useStudio } from "../store/hooks";

/** What waits on other screens. */
export function AttentionCard({ day }: { day: StudioDay }): ReactNode {
  const { words, role } = useStudio();
  const { uncoveredSessions, peopleToCall, pendingRequests } = day;
  if (uncoveredSessions + peopleToCall + pendingRequests === 0) return null;
  return (
    <Card title="Schedule changes">
      <RowList>
        {uncoveredSessions > 0 && (
          <ListRow
            icon="user-x"
            title={`${countText(uncoveredSessions, `${words.session} needs`, `${words.sessions} need`)} cover`}
            onPress={() => goTo("Cover")}
          />
        )}
        {peopleToCall > 0 && (
          <ListRow
            icon="phone"
            title={`${countText(peopleToCall, "person", "people")} to call`}
            onPress={() => goTo("CallList")}
          />
        )}
        {pendingRequests > 0 && (
          <ListRow
            icon="git-pull-request"
            title={`${countText(pendingRequests, "request")} ${role === "manager" ? "to answer" : "waiting for a manager"}`}
            onPress={() => goTo("Requests")}
          />
        )}
      </RowList>
    </Card>
  );
}
