import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "@testing-library/react-native";
import { phone } from "../support/expoModules";
import { installApp, press, see, seeControl } from "../support/phoneApp";

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe("offline", () => {
  test("bookings and passes open from a cold start", async () => {
    const { server, launch } = await installApp("client");
    launch();
    await waitFor(async () =>
      expect(await stored()).toMatch(/^(?=.*Eight visits)(?=.*Vinyasa)(?=.*memberships)/),
    );
    server.isDown = true;
    jest.setSystemTime(new Date("2027-03-01T11:00:00Z"));
    launch();
    await see("You are offline. Last updated today at 09:00.");
    await see(/Eight visits/i);
    await press(/^Vinyasa, /);
    await seeControl("Cancel booking");
  });

  test("signing out clears everything, a reply in flight too", async () => {
    const { rows, server, realtime, launch } = await installApp("client");
    launch();
    await press(/^Vinyasa, /);
    await press("Add to calendar");
    await see(/In your calendar/);
    await press("Back");
    await press("Menu");
    await press("Settings");

    let deliver;
    server.delay = new Promise((resolve) => (deliver = resolve));
    realtime.emit({ type: "studio.changed", topics: ["bookings"], studioId: rows.studio.id });
    await waitFor(() => expect(server.delayed).toContain("/me/bookings"));
    server.delay = undefined;
    await press("Sign out");
    await see("Sign in");
    await act(async () => deliver());

    await waitFor(async () =>
      expect(await stored()).not.toMatch(/Clara|Lotus|Vinyasa|example\.com|[0-9a-f]{12}/),
    );
    expect([...phone.keychain, ...phone.events, ...phone.quickActions]).toEqual([]);
  });
});
