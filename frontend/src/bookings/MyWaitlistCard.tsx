import type { MyWaitlistEntry } from "@studiolo/contract/bookings/myBooking";
import type { List } from "@studiolo/contract/values";
import { momentText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import type { Reading } from "../api/defineRead";
import { Card } from "../components/Card";
import { RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Sheet } from "../components/overlays/Sheet";
import { StatusPill } from "../components/StatusPill";
import { ZoneNote } from "../components/ZoneNote";
import { PlaceRow } from "../myBookings/PlaceRow";
import { positionText, WaitingPanel } from "./WaitingPanel";

/** Most people wait for nothing, so it takes no room until there is something to show. */
export function MyWaitlistCard({ reading }: { reading: Reading<List<MyWaitlistEntry>> }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const opened = reading.data?.items.find((entry) => entry.id === openId);
  const close = (): void => setOpenId(undefined);
  if (!reading.data?.items.length && reading.failure?.kind !== "broken") return null;

  return (
    <Card title="Waitlist" testID="my-waitlist">
      <Loaded reading={reading}>
        {({ items }) => (
          <RowList>
            {items.map((entry) => (
              <PlaceRow
                key={entry.id}
                place={entry}
                spokenState={positionText(entry)}
                onPress={() => setOpenId(entry.id)}
              >
                <StatusPill label={positionText(entry)} />
              </PlaceRow>
            ))}
          </RowList>
        )}
      </Loaded>
      {opened && (
        <Sheet
          title={opened.session.serviceName}
          lead={`${momentText(opened.session.start, opened.studio.timeZone)} · ${opened.studio.name}`}
          onClose={close}
        >
          <ZoneNote timeZone={opened.studio.timeZone} />
          <WaitingPanel entry={opened} onLeft={close} />
        </Sheet>
      )}
    </Card>
  );
}
