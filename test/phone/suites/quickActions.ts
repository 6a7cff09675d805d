import { act, screen } from "@testing-library/react-native";
import { phone, quickActionListeners } from "../support/expoModules";
import { answerPrompt, installApp, see, seeControl } from "../support/phoneApp";

const pressOnIcon = (id: string) => act(() => quickActionListeners.forEach((listener) => listener({ id })));
const offered = () => phone.quickActions.map(({ title }) => title);

describe("quick actions", () => {
  test("one that starts the app waits for the lock", async () => {
    const { rows, launch } = await installApp("client");
    rows.me.lockEnabled = true;
    pressOnIcon("book");
    launch();
    await answerPrompt();
    await seeControl(/^Vinyasa, 19:00/);
    expect(offered()).toEqual(["Book", "My bookings"]);
  });

  test("in a running app they switch to the mode that they need", async () => {
    const { rows, launch } = await installApp("trainer");
    rows.me.memberships.push({ studio: rows.studio, role: "client", staffId: null, isOwner: false });
    launch();
    await see("Vinyasa");
    expect(offered()).toEqual(["Today", "Book", "My bookings"]);
    pressOnIcon("bookings");
    await see(/Eight visits/i);
    pressOnIcon("today");
    await seeControl("Schedule");
    expect(screen.queryByText(/Eight visits/i)).toBeNull();
  });
});
