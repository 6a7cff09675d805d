import * as Notifications from "expo-notifications";
import { notifications } from "../../frontend/src/device/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const system = jest.mocked(Notifications);
const [[{ handleNotification }]] = system.setNotificationHandler.mock.calls;
const id = "5f0c7f3e-8f0b-4c55-9d57-0d6c1c1f7a10";
const payload = {
  noticeId: id,
  studioId: id,
  forStaff: false,
  title: "A place came free",
  body: "Yoga",
  subject: null,
};
const carrying = (data, trigger = null) => ({ request: { content: { data }, trigger } });

beforeEach(() => jest.clearAllMocks());

test("the channel is made before the prompt, and a denial leaves the banner to the app", async () => {
  const denial = { granted: false, canAskAgain: false };
  system.requestPermissionsAsync.mockResolvedValue(denial);
  system.getPermissionsAsync.mockResolvedValue(denial);
  expect(await notifications.askConsent()).toBe("denied");
  const [channelMade] = system.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelMade).toBeLessThan(system.requestPermissionsAsync.mock.invocationCallOrder[0]);
  expect(await notifications.show(payload)).toBe(false);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("a notice is shown at once, and its push never makes a second banner", async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
  await notifications.show(payload);
  system.getPresentedNotificationsAsync.mockResolvedValueOnce([carrying(payload)]);
  await notifications.show(payload);
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: payload.title, data: payload }, trigger: { channelId: "notices" } }],
  ]);
  expect(await handleNotification(carrying(payload))).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
  expect(await handleNotification(carrying(payload, { type: "push" }))).toMatchObject({
    shouldShowBanner: false,
  });
});

test("the tap that started the app is reported and used up, and a foreign notification is ignored", () => {
  const handler = jest.fn();
  system.getLastNotificationResponse.mockReturnValueOnce({ notification: carrying(payload) });
  notifications.onTap(handler);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  const [[report]] = system.addNotificationResponseReceivedListener.mock.calls;
  report({ notification: carrying({ campaign: "spring" }) });
  report({ notification: carrying({ ...payload, title: "Later" }) });
  expect(handler.mock.calls.map(([{ title }]) => title)).toEqual([payload.title, "Later"]);
});
