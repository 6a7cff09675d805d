import { absence as absenceShape, type Absence, type CoverPlan } from "@studiolo/contract/closures/routes";
import { useRef, useState, type ReactNode } from "react";
import { z } from "zod";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { useParams } from "../navigation/goTo";
import type { ScreenParams } from "../navigation/screenEntry";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";
import { AbsenceCard } from "./AbsenceCard";
import { useSessionsToCover } from "./api";
import { CoverList } from "./CoverList";
import { CoverSheet } from "./CoverSheet";
import type { CoverChoices } from "./SubstituteSheet";

/** Asks who is away and when, unless `known` says which sessions to show. */
function CoverPlanner({ known }: { known?: ScreenParams["Cover"] }): ReactNode {
  const { studio, words, today } = useStudio();
  const team = useStaff({});
  const [entered, setEntered] = useState<Absence>({ staffId: "", from: today, to: today });
  const { data: absence, error } = absenceShape.safeParse(entered);
  const toCover = useSessionsToCover(absence ? { ...absence, sessions: "all" } : (known ?? {}));
  const sessions = toCover.data?.items ?? [];

  const [chosen, setChosen] = useState<CoverChoices>({});
  const [plan, setPlan] = useState<CoverPlan | null>(null);
  const choices = sessions.flatMap(({ id }) =>
    id in chosen ? { sessionId: id, substituteId: chosen[id] ?? null } : [],
  );
  const isSaved = useRef(false);
  useAskBeforeLeaving({ isEdited: choices.length > 0, mayLeave: () => isSaved.current });

  function finish(): void {
    isSaved.current = true;
    setPlan(null);
  }

  const hasPlan = choices.length > 0 || (absence && toCover.data);
  return (
    <Page
      area="Schedule"
      title={known ? "Arrange cover" : "Someone is ill"}
      lead={`Hand each ${words.session} to a free ${words.trainer}, or cancel it.`}
      narrow
      footer={
        <Button label="See what changes" disabled={!hasPlan} onPress={() => setPlan({ choices, absence })} />
      }
    >
      <Loaded reading={team}>
        {({ items: members }) => (
          <>
            {!known && (
              <AbsenceCard
                team={members}
                value={entered}
                problems={error ? z.flattenError(error).fieldErrors : {}}
                onChange={setEntered}
              />
            )}
            <Loaded reading={toCover}>
              {() =>
                sessions.length > 0 ? (
                  <CoverList sessions={sessions} team={members} choices={chosen} onChange={setChosen} />
                ) : (
                  Boolean(absence ?? known) && (
                    <Blank icon="check-circle" title={`No ${words.sessions} to cover`} />
                  )
                )
              }
            </Loaded>
          </>
        )}
      </Loaded>
      <ZoneNote timeZone={studio.timeZone} />
      {plan && (
        <CoverSheet
          plan={plan}
          undecided={sessions.length - choices.length}
          onSaved={finish}
          onClose={() => setPlan(null)}
        />
      )}
    </Page>
  );
}

export function AbsenceScreen(): ReactNode {
  return <CoverPlanner />;
}

/** For absences that are on record already: people who have left, or have time off. */
export function CoverScreen(): ReactNode {
  return <CoverPlanner known={useParams<"Cover">()} />;
}
