import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "@testing-library/react-native";
import { hideToast } from "../../../frontend/src/components/overlays/overlayState";
import { phone } from "../support/expoModules";
import { installApp, press, see } from "../support/phoneApp";
import { limits } from "@studiolo/contract/limits";

const events = () => [...phone.events.values()];
const remembered = () => AsyncStorage.getItem("persist:calendar");

async function bookToday() {
  const app = await installApp("client");
  app.rows.bookings.length = 0;
  app.launch();
  await press("Book");
  await press(/^Vinyasa, 19:00/);
  await press("Book my place");
  return app;
}

async function addByHand() {
  act(hideToast);
  await press("Add to calendar");
  await see(/In your calendar/);
}

describe("the calendar", () => {
  test("acceptance check 12: booking makes an event with a 60-minute alert, and only one", async () => {
    await bookToday();
    await waitFor(() => expect(events()).toHaveLength(1));
    await addByHand();
    await addByHand();
    expect(events()).toMatchObject([
      {
        calendarId: "own",
        title: "Vinyasa at Lotus Yoga",
        startDate: new Date("2027-03-01T18:00:00Z"),
        endDate: new Date("2027-03-01T19:00:00Z"),
        timeZone: "Europe/Berlin",
        alarms: [{ relativeOffset: -60 }],
      },
    ]);
  });

  test("a session moved while the app was closed moves its event, and a cancellation removes it despite a failed request", async () => {
    const { rows, server, realtime, launch } = await bookToday();
    await waitFor(async () => expect(await remembered()).toContain("Vinyasa"));
    const [{ id }] = events();
    const [booking] = rows.bookings;
    booking.session.start = "2027-03-01T19:00:00.000Z";
    launch();
    await waitFor(() => expect(events()).toMatchObject([{ id, startDate: new Date(booking.session.start) }]));

    booking.status = "cancelled";
    server.breaksOnce = ({ url, params }) => url === "/me/bookings" && params.limit === limits.pageRows;
    realtime.emit({
      type: "booking.changed",
      studioId: rows.studio.id,
      bookingId: booking.id,
      sessionId: booking.sessionId,
    });
    await waitFor(() => expect(events()).toEqual([]));
    expect(server.breaksOnce).toBeUndefined();
  });

  test("an event deleted by hand causes no error, and comes back only when asked for", async () => {
    const { rows, realtime } = await bookToday();
    await waitFor(() => expect(events()).toHaveLength(1));
    phone.events.clear();
    rows.bookings[0].session.start = "2027-03-01T20:15:00.000Z";
    realtime.emit({ type: "studio.changed", studioId: rows.studio.id, topics: ["schedule"] });
    await waitFor(async () => expect(await remembered()).toContain("20:15"));
    expect(events()).toEqual([]);
    await addByHand();
    expect(events()).toHaveLength(1);
  });

  test.each([
    ["permission denied", { allowsCalendar: false }, /allow calendar access/],
    ["no calendar to write to", { calendars: [] }, /has no calendar/],
  ])("with %s the booking stands and a hint shows", async (_case, facts, hint) => {
    Object.assign(phone, facts);
    const { rows } = await bookToday();
    await see(hint);
    expect(rows.bookings).toHaveLength(1);
    expect(events()).toEqual([]);
  });
});
