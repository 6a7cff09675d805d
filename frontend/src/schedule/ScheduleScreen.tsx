import { useNavigation, type NavigationProp, type ParamListBase } from "@react-navigation/native";
import { useCallback, useDeferredValue, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "../components/layout";
import { Page } from "../components/Page";
import { ZoneNote } from "../components/ZoneNote";
import { goTo, useParams } from "../navigation/goTo";
import { useStaff } from "../staff/api";
import { useStudio } from "../store/hooks";
import { ScheduleToolbar } from "./ScheduleToolbar";
import { TrainerFilter } from "./TrainerFilter";
import { useSchedulePosition } from "./useSchedulePosition";
import { ScheduleBoard } from "./views/ScheduleBoard";

/** Under this width the whole label would push the button onto a line of its own. */
const wholeLabelWidth = 385;

/** Keeps the position to itself, so that a turn redraws neither the page nor the children. */
function ToolbarAndBoard({ trainerId, children }: { trainerId?: string; children: ReactNode }): ReactNode {
  const position = useSchedulePosition();
  return (
    <>
      <ScheduleToolbar position={position} />
      {children}
      <ScheduleBoard position={position} trainerId={trainerId} />
    </>
  );
}

export function ScheduleScreen(): ReactNode {
  const { studio, words, role, staffId, today } = useStudio();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params = useParams<"Schedule">();
  const team = useStaff({}).data?.items ?? [];
  const chosenId = team.find(({ id }) => id === params.trainerId)?.id;
  const trainerId = role === "manager" ? chosenId : (staffId ?? undefined);
  // The chosen chip shows at once, and the tiles follow.
  const drawnTrainerId = useDeferredValue(trainerId);
  const isTight = useWindowDimensions().width < wholeLabelWidth;
  const chooseTrainer = useCallback(
    (chosen?: string) => navigation.setParams({ trainerId: chosen }),
    [navigation],
  );

  return (
    <Page
      area="Every day"
      title="Schedule"
      action={{
        label: isTight ? "New" : `New ${words.session}`,
        spoken: `New ${words.session}`,
        icon: "plus",
        onPress: () => goTo("NewSession", { date: params.day ?? params.from ?? today, trainerId }),
      }}
      fixed
    >
      <Column grow gap="tight">
        <ToolbarAndBoard trainerId={drawnTrainerId}>
          {team.length > 1 && <TrainerFilter team={team} trainerId={trainerId} onChange={chooseTrainer} />}
          <ZoneNote timeZone={studio.timeZone} />
        </ToolbarAndBoard>
      </Column>
    </Page>
  );
}
