import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import { dayOf } from "@studiolo/contract/time";
import { dayText } from "@studiolo/contract/wording";
import type { ComponentProps, ReactNode } from "react";
import { ListRow } from "../components/ListRow";
import { ServiceStripe } from "../services/ServiceStripe";
import { useStudio } from "../store/hooks";
import { bookedText, hoursText } from "./sessionWording";

type Shown = "serviceName" | "colour" | "trainerName" | "start" | "durationMin" | "capacity" | "freePlaces";

interface SessionRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  "trailing" | "action" | "onPress" | "children" | "testID"
> {
  session: Pick<ListedSession, Shown> & Partial<Pick<ListedSession, "clientName">>;
  showDay?: boolean;
}

/** A session in a list for staff. */
export function SessionRow({ session, showDay, ...row }: SessionRowProps): ReactNode {
  const { timeZone } = useStudio().studio;
  const hours = hoursText(session, timeZone);
  const when = showDay ? `${dayText(dayOf(session.start, timeZone))}, ${hours}` : hours;
  return (
    <ListRow
      {...row}
      title={session.serviceName}
      detail={[when, session.trainerName, session.clientName ?? bookedText(session)].join(" · ")}
      leading={<ServiceStripe colour={session.colour} />}
    />
  );
}
