import { addMinutes, dayOf, timeOf } from "@studiolo/contract/time";
import { longDayText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { zoneSentence } from "../offer/wording";
import { IconLine } from "../parts/Icon";
import { useSite } from "../parts/useSite";
import type { Visit } from "./readWish";

interface TicketProps {
  visit: Visit;
  /** The small capitals above the service. */
  state: string;
  cost: string | null;
  terms?: string;
}

export function Ticket({ visit, state, cost, terms = "" }: TicketProps): ReactNode {
  const { studio, text } = useSite();
  const { timeZone } = studio;
  const end = addMinutes(visit.start, visit.durationMin);
  return (
    <div className="card dark stack ticket">
      <div className="stack tight">
        <p className="caps">{state}</p>
        <h2>{visit.serviceName}</h2>
      </div>
      <ul className="facts stack tight">
        <IconLine icon="calendar">{longDayText(dayOf(visit.start, timeZone))}</IconLine>
        <IconLine icon="clock">{`${timeOf(visit.start, timeZone)} – ${timeOf(end, timeZone)}`}</IconLine>
        {visit.trainerName && <IconLine icon="person">{`With ${visit.trainerName}`}</IconLine>}
        {cost && <IconLine icon="tag">{cost}</IconLine>}
        {text.address && <IconLine icon="pin">{text.address}</IconLine>}
      </ul>
      <footer>
        <small>{`${terms} ${zoneSentence(timeZone)}`}</small>
      </footer>
    </div>
  );
}
