import { nth, type DemoStudio } from "./openDemoStudio";
import { calendarDay, type Day } from "@studiolo/contract/time";

/** Marks the day's registers and takes what is due. Now and then someone stays away or forgets to pay. */
export async function workADay({ manager }: DemoStudio, day: Day): Promise<void> {
  const { items: registers } = await manager.listRegisters({ from: day, to: day });
  const visits = registers.flatMap(({ bookings = [] }) => bookings);
  for (const [index, { id: bookingId, clientId }] of visits.entries()) {
    const turn = calendarDay(day).dayOfYear() * 5 + index;
    const { status, passId, price } = await manager.updateBooking({
      bookingId,
      status: turn % 13 === 0 ? "noshow" : "attended",
    });
    if (status === "attended" && !passId && turn % 17 !== 0) {
      await manager.takePayment({
        clientId,
        bookingId,
        amount: price,
        method: nth(["card", "cash", "card"] as const, turn),
      });
    }
  }
}
