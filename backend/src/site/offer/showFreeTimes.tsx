import { byDayPart } from "@studiolo/contract/appointments/dayParts";
import { isOfferedBy } from "@studiolo/contract/appointments/isOfferedBy";
import { timesOn } from "@studiolo/contract/appointments/timesOn";
import { found } from "@studiolo/contract/Refusal";
import type { Day, WallTime } from "@studiolo/contract/time";
import { day, id } from "@studiolo/contract/values";
import { durationText, longDayText } from "@studiolo/contract/wording";
import type { Request } from "express";
import type { ReactNode } from "react";
import { z } from "zod";
import { findNextFreeTime } from "../../appointments/findNextFreeTime";
import { listSlots } from "../../appointments/listSlots";
import { InnerPage } from "../parts/InnerPage";
import { LinkChips } from "../parts/LinkChips";
import { useSite } from "../parts/useSite";
import { Vacancy } from "../parts/Vacancy";
import { withQuery, type Query } from "../web/addresses";
import type { Site } from "../web/enterSite";
import { readAddress } from "../web/forms";
import type { Reply } from "../web/servePage";
import { closedDays, offeredServices, pageQuery, presentTeam } from "./offerSql";
import { DayHeading, NoDatesYet } from "./SessionDays";
import { weekAround, WeekStrip } from "./WeekStrip";
import { priceText, zoneSentence } from "./wording";

const timesAddress = z.object({ serviceId: id, trainerId: id.optional(), date: day.optional() });

const loadChoices = pageQuery({ services: offeredServices, team: presentTeam, closures: closedDays });

function TimeButtons({ times, date, search }: { times: WallTime[]; date: Day; search: Query }): ReactNode {
  const { home, studio } = useSite();
  const path = withQuery(`${home}/book/appointment`, { ...search, date });
  return (
    <div className="stack tight">
      <DayHeading day={date} />
      {byDayPart(times).map(({ title, starts }) => (
        <div key={title} className="times">
          <h4>{title}</h4>
          {starts.map((time) => (
            <a key={time} className="button secondary" href={`${path}&time=${time}`}>
              {time}
            </a>
          ))}
        </div>
      ))}
      <small>{zoneSentence(studio.timeZone)}</small>
    </div>
  );
}

function NoFreeTime({ nextDate, pathOf }: { nextDate?: Day; pathOf(date: Day): string }): ReactNode {
  if (!nextDate) return <NoDatesYet />;
  const next = { label: `Go to ${longDayText(nextDate)}`, href: pathOf(nextDate) };
  return <Vacancy icon="clock" title="No free time on this day" next={next} />;
}

export async function showFreeTimes(site: Site, request: Request): Promise<Reply> {
  const { date: asked, ...search } = readAddress(timesAddress, request);
  const week = weekAround(site.today, asked);
  const [{ services, team, closures }, { items: slots }] = await Promise.all([
    loadChoices(site, week),
    listSlots(site, null, { ...search, from: week.from, to: week.to }),
  ]);
  const service = found(
    services.find((one) => one.id === search.serviceId),
    "service",
  );
  const openDays = slots.map((slot) => slot.date);
  const date = asked ? week.date : (openDays[0] ?? week.date);
  const times = timesOn(slots, date);
  const next = times.length > 0 ? null : await findNextFreeTime(site, null, { ...search, from: date });

  const pathWith = (changes: Query): string =>
    withQuery(`${site.home}/times`, { ...search, date: asked, ...changes });
  const pathOf = (chosen: Day): string => pathWith({ date: chosen });
  const people = team.filter((person) => isOfferedBy(service, person.id));
  const choices = [{ id: undefined, name: `Any ${site.words.trainer}` }, ...people].map((person) => ({
    label: person.name,
    href: pathWith({ trainerId: person.id }),
    isChosen: person.id === search.trainerId,
  }));
  const terms = `${durationText(service.durationMin)} · ${priceText(service.price, site.studio.currency)}`;

  const page = (
    <InnerPage
      title={service.name}
      lead={terms}
      back={{ label: "All services", href: `${site.home}#services` }}
    >
      {people.length > 1 && <LinkChips spoken={site.words.Trainers} links={choices} />}
      <WeekStrip week={{ ...week, date }} openDays={openDays} closures={closures} pathOf={pathOf} />
      {next ? (
        <NoFreeTime nextDate={next.freeTime?.date} pathOf={pathOf} />
      ) : (
        <TimeButtons times={times} date={date} search={search} />
      )}
    </InnerPage>
  );
  return { page };
}
