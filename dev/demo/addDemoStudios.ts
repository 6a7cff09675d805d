import { apiClient } from "../apiClient";
import { signInByMailbox } from "../signInByMailbox";
import { startWithStandIns } from "../startWithStandIns";
import { demoLogins } from "./logins";
import { addDays, dayOf } from "@studiolo/contract/time";

export async function addDemoStudios(databaseUrl: string): Promise<void> {
  const { url, stop } = await startWithStandIns({ settings: { databaseUrl } });
  const { token, user } = await signInByMailbox(url, demoLogins.manager.email);
  if (user.memberships.length === 0) {
    const owner = apiClient({ url, token });
    await owner.updateMe({ name: demoLogins.manager.name });
    const studio = await owner.registerStudio({
      name: "Lotus Yoga",
      slug: "lotus-yoga",
      field: "sport",
      timeZone: "Europe/Berlin",
    });
    const manager = owner.with({ studioId: studio.id });
    const trainer = await manager.inviteStaff({ ...demoLogins.trainer, role: "trainer" });
    const service = await manager.createService({
      name: "Vinyasa flow",
      durationMin: 60,
      capacity: 12,
      price: 1600,
    });
    const date = dayOf(new Date().toISOString(), studio.timeZone);
    await manager.createSessions({
      serviceId: service.id,
      trainerId: trainer.id,
      date,
      time: "18:00",
      durationMin: 60,
      capacity: 12,
      repeat: { rule: "daily", until: addDays(date, 28) },
    });
  }
  await stop();
}
