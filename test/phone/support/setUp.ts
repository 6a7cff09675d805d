import AsyncStorage from "@react-native-async-storage/async-storage";
import { resetPhone } from "./expoModules";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
// Only the bottom sheet animates with it.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));

jest.mock("expo-calendar", () => jest.requireActual("./expoModules").calendar);
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [null, async () => ({ granted: true })],
}));
jest.mock("expo-crypto", () => ({ getRandomValues: jest.requireActual("node:crypto").randomFillSync }));
jest.mock("expo-image", () => ({ Image: jest.requireActual("react-native").Image }));
jest.mock("expo-local-authentication", () => jest.requireActual("./expoModules").localAuthentication);
jest.mock("expo-notifications", () => jest.requireActual("./expoModules").notifications);
jest.mock("expo-quick-actions", () => jest.requireActual("./expoModules").quickActions);
jest.mock("expo-screen-capture", () => jest.requireActual("./expoModules").screenCapture);
jest.mock("expo-secure-store", () => jest.requireActual("./expoModules").secureStore);
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: jest.requireActual("../../../frontend/app.config"), executionEnvironment: "bare" },
}));
// The browser tests run the real one against a local receiver.
jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

const timers = [
  ...["setTimeout", "clearTimeout", "setInterval", "clearInterval", "setImmediate", "clearImmediate"],
  ...["nextTick", "queueMicrotask", "requestAnimationFrame", "cancelAnimationFrame", "performance", "hrtime"],
];

beforeEach(async () => {
  // The date stands still at Monday 1 March 2027, 09:00 in Berlin, until a test moves it.
  jest.useFakeTimers({ now: new Date("2027-03-01T08:00:00Z"), doNotFake: timers });
  resetPhone();
  await AsyncStorage.clear();
});
