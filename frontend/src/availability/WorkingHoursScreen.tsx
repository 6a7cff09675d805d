import type { ReactNode } from "react";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { goTo, useParams } from "../navigation/goTo";
import { useStaff } from "../staff/api";
import { PersonChoice } from "../staff/PersonChoice";
import { useStudio } from "../store/hooks";
import { useWorkingHours } from "./api";
import { TimeOffCard } from "./TimeOffCard";
import { WeekCard } from "./WeekCard";

export function WorkingHoursScreen(): ReactNode {
  const { studio, role, staffId: ownId } = useStudio();
  const params = useParams<"WorkingHours">();
  const staffId = (role === "manager" && params.staffId) || ownId;
  const hours = useWorkingHours(staffId ? { staffId } : null);
  const team = useStaff({}).data?.items ?? [];

  return (
    <Page
      area="Studio"
      title="Working hours"
      lead="Free slots are offered within these hours, around breaks and time off."
      onRefresh={hours.refetch}
      narrow
    >
      {team.length > 1 && (
        <PersonChoice
          spoken="Whose hours"
          people={team}
          value={staffId ?? undefined}
          onChange={(chosenId) => goTo("WorkingHours", { staffId: chosenId })}
        />
      )}
      <Loaded reading={hours}>
        {(loaded) => (
          <>
            <WeekCard hours={loaded} />
            <TimeOffCard hours={loaded} />
          </>
        )}
      </Loaded>
      <ZoneNote timeZone={studio.timeZone} />
    </Page>
  );
}
