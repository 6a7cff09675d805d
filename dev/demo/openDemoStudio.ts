import { searchKey } from "../../backend/src/db/searchKey";
import { apiClient, type ApiClient } from "../apiClient";
import { signInByMailbox } from "../signInByMailbox";
import { demoLogins } from "./logins";
import { sampleNames } from "./plans";
import type { StudioPlan } from "./StudioPlan";
import type { Session } from "@studiolo/contract/schedule/routes";
import type { Service } from "@studiolo/contract/services/routes";
import type { DayRange } from "@studiolo/contract/time";

export interface DemoStudio {
  plan: StudioPlan;
  manager: ApiClient;
  staffIds: string[];
  services: Service[];
  /** Each weekly group, as its sessions. */
  groups: Session[][];
  /** The demo client's come first. */
  cards: { id: string; name: string; email: string }[];
}

/** The item at any position of a list that repeats for ever. */
export function nth<Item>(list: readonly Item[], position: number): Item {
  return list[position % list.length] as Item;
}

const emailOf = (name: string): string => `${searchKey(name).replace(/\W+/g, ".")}@example.com`;

export async function signInAs(
  url: string,
  { name, email }: { name: string; email: string },
): Promise<ApiClient> {
  const { token, user } = await signInByMailbox(url, email);
  const person = apiClient({ url, token });
  if (!user.name) await person.updateMe({ name });
  return person;
}

async function addTeam(manager: ApiClient, plan: StudioPlan, from: string): Promise<string[]> {
  for (const person of [
    demoLogins.trainer,
    ...plan.colleagues.map((name) => ({ name, email: emailOf(name) })),
  ]) {
    await signInAs(manager.options.url, person);
    await manager.inviteStaff({ ...person, role: "trainer" });
  }
  const staffIds = (await manager.listStaff()).items.map(({ id }) => id);
  const week = [1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    from: "10:00",
    to: "19:00",
    breaks: [{ from: "14:00", to: "14:30" }],
  }));
  for (const staffId of staffIds) {
    await manager.addRate({ staffId, ...plan.rate, from });
    if (plan.groupSize === 0) await manager.setWorkingHours({ staffId, week });
  }
  return staffIds;
}

async function addCards(manager: ApiClient, plan: StudioPlan): Promise<DemoStudio["cards"]> {
  const { url, studioId } = manager.options;
  const client = (await signInAs(url, demoLogins.client)).with({ studioId });
  const own = await manager.createClient({ ...demoLogins.client, phone: "030 23125 100" });
  const cards = plan.children.length > 0 ? [] : [{ ...demoLogins.client, id: own.id }];
  for (const name of plan.children)
    cards.push({ ...demoLogins.client, id: (await client.addChild({ name })).id });
  for (const [index, name] of sampleNames.entries()) {
    // Berlin keeps 030 23125 free for numbers in films.
    const details = { name, email: emailOf(name), phone: `030 23125 ${101 + index * 7}` };
    cards.push({ ...details, id: (await manager.createClient(details)).id });
  }
  return cards;
}

/** Registers the studio and enters its team, services, timetable and clients. */
export async function openDemoStudio(
  url: string,
  plan: StudioPlan,
  { from, to }: DayRange,
): Promise<DemoStudio> {
  const owner = await signInAs(url, demoLogins.manager);
  const { id: studioId } = await owner.registerStudio({ ...plan.studio, timeZone: "Europe/Berlin" });
  const manager = owner.with({ studioId });
  await manager.updateStudio({ onlinePayment: true });
  await manager.updateWebsite({
    ...plan.website,
    phone: "030 23125 000",
    email: `${plan.studio.slug}@example.com`,
  });
  const staffIds = await addTeam(manager, plan, from);

  for (const starter of (await manager.listServices()).items)
    await manager.removeService({ serviceId: starter.id });
  const services: Service[] = [];
  const groups: Session[][] = [];
  for (const { weekly = [], ...details } of plan.services) {
    const service = await manager.createService(details);
    services.push(service);
    for (const { weekdays, time, by } of weekly) {
      const repeat = { rule: "weekdays", weekdays, until: to } as const;
      const made = await manager.createSessions({
        ...details,
        serviceId: service.id,
        trainerId: nth(staffIds, by),
        date: from,
        time,
        repeat,
      });
      if ("items" in made) groups.push(made.items);
    }
  }
  return { plan, manager, staffIds, services, groups, cards: await addCards(manager, plan) };
}
