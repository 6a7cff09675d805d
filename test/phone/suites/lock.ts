import { screen, waitFor } from "@testing-library/react-native";
import { phone } from "../support/expoModules";
import {
  answerPrompt,
  installApp,
  moveApp,
  press,
  see,
  seeControl,
  stayAway,
  type,
} from "../support/phoneApp";

async function launchLocked(role = "client") {
  const { rows, launch } = await installApp(role);
  rows.me.lockEnabled = true;
  launch();
  await see("Studiolo is locked");
}

describe("the lock", () => {
  test("acceptance check 11: with the lock on, the biometric prompt appears after 6 minutes away", async () => {
    (await installApp("client")).launch();
    await press("Menu");
    await press("Settings");
    await press("Biometric lock");
    await answerPrompt();
    await waitFor(() => expect(phone.isHiddenInSwitcher).toBe(true));
    await press("Edit profile");
    await type("Your name", "Clara B");

    stayAway(6 * 60);
    await see("Studiolo is locked");
    expect(screen.queryByText("sample@example.com")).toBeNull();
    expect(screen.queryByTestId("sheet")).toBeNull();
    await answerPrompt();
    expect(await seeControl("Your name")).toHaveDisplayValue("Clara B");
  });

  test("asks at launch, not after 4:59, and exactly once after 5:00 or a clock turned back", async () => {
    await launchLocked();
    await answerPrompt();
    moveApp("background");
    expect(screen.getByTestId("veil")).toBeOnTheScreen();
    moveApp("active");

    stayAway(299);
    expect(phone.prompts).toHaveLength(0);
    for (const seconds of [300, -60]) {
      stayAway(seconds);
      await answerPrompt();
      await seeControl("Menu");
      expect(phone.prompts).toHaveLength(0);
    }
  });

  test("turns the camera off until it is passed", async () => {
    const cameras = () => screen.UNSAFE_queryAllByType("CameraView").length;
    await launchLocked("manager");
    await answerPrompt();
    await press("Menu");
    await press("Photos");
    await press("Take photo");
    await waitFor(() => expect(cameras()).toBe(1));

    stayAway(300);
    await see("Studiolo is locked");
    expect(cameras()).toBe(0);
    await answerPrompt();
    await waitFor(() => expect(cameras()).toBe(1));
  });

  test("falls back to a code by e-mail", async () => {
    await launchLocked();
    await answerPrompt({ success: false, error: "lockout" });
    await see(/That did not work/);
    expect(phone.prompts).toHaveLength(0);
    await press("E-mail me a code");
    await type("6-digit code", "012345");
    await press("Unlock");
    await seeControl("Menu");
  });
});
