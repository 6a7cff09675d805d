import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import * as Sentry from "@sentry/react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { installApp, press, see, seeControl } from "../support/phoneApp";

describe("the main screens", () => {
  test("of a manager", async () => {
    const { rows, launch } = await installApp("manager");
    launch();
    await press(/Vinyasa/);
    await press("Attended: Clara Brandt");
    await waitFor(() => expect(rows.bookings[0].status).toBe("attended"));
    await press("Back");
    await press("Schedule");
    await seeControl(/^Vinyasa, Wed 3 Mar, 19:00/);
    await press("Next week");
    await screen.findByLabelText(/^8.Mar – 14.Mar/);
    expect(screen.queryByLabelText(/^Vinyasa, Wed 3 Mar/)).toBeNull();
    await press("Previous week");
    await seeControl(/^Vinyasa, Wed 3 Mar, 19:00/);
    await press("Clients");
    await see("Clara Brandt");
    await press("Inbox");
    await screen.findByRole("heading", { name: "Inbox" });
    await press("Menu");
    await press("Money");
    await see(/8[.,]00/);
    expect(Sentry.init).not.toHaveBeenCalled();
  });

  test("of a trainer, with the phone's own time picker", async () => {
    (await installApp("trainer")).launch();
    await see("Vinyasa");
    await press("Menu");
    await seeControl("My pay");
    expect(screen.queryByLabelText("Money")).toBeNull();
    await press("Schedule");
    await press("New class");
    await press(/^(Start|Time).*, \d\d:\d\d$/);
    const picker =
      Platform.OS === "ios"
        ? screen.UNSAFE_getByType("DateTimePicker").props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    await act(async () => picker.onValueChange({}, new Date(2001, 0, 15, 17, 45)));
    await see("17:45");
    // The return key only closes the keyboard.
    expect((await seeControl("Places")).props.onSubmitEditing).toBeUndefined();
  });

  test("of a client", async () => {
    (await installApp("client")).launch();
    await see(/Eight visits/i);
    await press(/^Vinyasa, /);
    await seeControl("Add to calendar");
    await press("Back");
    await press("Chat");
    await seeControl("Send");
    await press("Menu");
    await press("Settings");
    await seeControl("Biometric lock");
  });
});
