import type { MyWaitlistEntry } from "@studiolo/contract/bookings/myBooking";
import { momentText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Banner } from "../components/Banner";
import { showToast } from "../components/overlays/overlayState";
import { Text } from "../components/Text";
import { CommitButton } from "../myBookings/CommitButton";
import { useLeaveWaitlist } from "./api";

export function positionText({ position }: { position: number }): string {
  return position === 1 ? "First in line" : `Number ${position} in line`;
}

export function WaitingPanel({ entry, onLeft }: { entry: MyWaitlistEntry; onLeft(): void }): ReactNode {
  const leaveWaitlist = useLeaveWaitlist();

  async function leave(): Promise<void> {
    await leaveWaitlist({ entryId: entry.id, studioId: entry.studio.id, as: "client" });
    onLeft();
    showToast("Taken off the waitlist");
  }

  return (
    <>
      <Banner icon="clock" text={positionText(entry)} />
      <Text ink="second">
        If a place comes free before {momentText(entry.expiresAt, entry.studio.timeZone)}, it is booked for{" "}
        {entry.isForFamily ? entry.clientName : "you"} and you get a message.
      </Text>
      <CommitButton label="Leave waitlist" kind="danger" onPress={leave} />
    </>
  );
}
