import type { Day } from "@studiolo/contract/time";
import { day, id } from "@studiolo/contract/values";
import { longDayText } from "@studiolo/contract/wording";
import { sql } from "drizzle-orm";
import type { Request } from "express";
import type { ReactNode } from "react";
import { z } from "zod";
import { arg } from "../../db/prepared";
import { sessions } from "../../db/tables/schedule";
import { InnerPage } from "../parts/InnerPage";
import { LinkChips } from "../parts/LinkChips";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import { withQuery } from "../web/addresses";
import type { Site } from "../web/enterSite";
import { readAddress } from "../web/forms";
import type { Reply } from "../web/servePage";
import { closedDays, isOpenSession, offeredServices, openSessions, pageQuery } from "./offerSql";
import { ServiceList, servicePath } from "./ServiceList";
import { ClosureNotes, NoDatesYet, SessionDays } from "./SessionDays";
import { weekAround, WeekStrip } from "./WeekStrip";
import { zoneSentence } from "./wording";

const timetableAddress = z.object({ serviceId: id.optional(), date: day.optional() });

const openDates = sql`select date from ${sessions} where ${isOpenSession}`;

// A quiet studio's whole week fits a page. A busy one's page ends with the day of its 20th session.
const lastDay = sql`coalesce(
  (${openDates} and date between ${arg("date")} and ${arg("to")} order by date offset 19 limit 1), ${arg("to")}
)`;

const loadTimetable = pageQuery({
  services: offeredServices,
  closures: closedDays,
  sessions: openSessions(arg("date"), lastDay, "all"),
  nextDate: sql<Day | null>`(${openDates} and date > ${lastDay} order by date limit 1)`,
  openDays: sql<Day[]>`to_json(array(
    select (${openDates} and date = ${arg("from")}::date + step limit 1) from generate_series(0, 6) as step
  ))`,
});

interface TimetableProps {
  offer: Awaited<ReturnType<typeof loadTimetable>>;
  week: ReturnType<typeof weekAround>;
  serviceId?: string;
}

function Timetable({ offer, week, serviceId }: TimetableProps): ReactNode {
  const { home, words, studio } = useSite();
  const { services, nextDate } = offer;
  const pathOf = (date: Day): string => withQuery(`${home}/book`, { serviceId, date });
  const later = nextDate ? { label: `Go to ${longDayText(nextDate)}`, href: pathOf(nextDate) } : undefined;
  const isEmpty = offer.sessions.length === 0;
  const filters = services.map((service) => ({
    label: service.name,
    href: servicePath(home, service),
    isChosen: service.id === serviceId,
  }));
  const everything = { label: `All ${words.sessions}`, href: `${home}/book`, isChosen: !serviceId };

  return (
    <>
      {services.length > 1 && <LinkChips spoken="Services" links={[everything, ...filters]} />}
      <WeekStrip week={week} openDays={offer.openDays} closures={offer.closures} pathOf={pathOf} />
      <SessionDays sessions={offer.sessions} />
      {isEmpty && later && (
        <Vacancy icon="calendar" title={`No ${words.sessions} on these days`} next={later} />
      )}
      {isEmpty && !later && <NoDatesYet />}
      {!isEmpty && later && (
        <a className="button secondary" href={later.href}>
          {later.label}
        </a>
      )}
      {!isEmpty && <small>{zoneSentence(studio.timeZone)}</small>}
    </>
  );
}

export async function showTimetable(site: Site, request: Request): Promise<Reply> {
  const { serviceId, date } = readAddress(timetableAddress, request);
  const week = weekAround(site.today, date);
  const offer = await loadTimetable(site, { ...week, serviceId: serviceId ?? null });

  const appointments = offer.services.filter(({ kind }) => kind === "appointment");
  const isNarrowed = Boolean(serviceId ?? date);
  const hasSessions = offer.sessions.length > 0 || offer.nextDate !== null;
  const leadsWithAppointments =
    !isNarrowed && appointments.length > 0 && (site.studio.field === "beauty" || !hasSessions);
  const page = (
    <InnerPage title={`Book ${site.words.aSession}`} publicPath={`${site.home}/book`}>
      {leadsWithAppointments && <ServiceList services={appointments} />}
      {hasSessions || !leadsWithAppointments ? (
        <Timetable offer={offer} week={week} serviceId={serviceId} />
      ) : (
        <ClosureNotes closures={offer.closures} />
      )}
    </InnerPage>
  );
  return { page };
}
