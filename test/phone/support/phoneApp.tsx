import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, Dimensions, Platform } from "react-native";
import { createApp } from "../../../frontend/app/createApp";
import { clearOverlays } from "../../../frontend/src/components/overlays/overlayState";
import { deviceServices } from "../../../frontend/src/device/deviceServices";
import { tokenStore } from "../../../frontend/src/device/tokenStore";
import { phone } from "./expoModules";
import { fakeServer } from "./fakeServer";
import { realtimeEmitter } from "./realtimeEmitter";
import { sampleAnswers } from "./sampleAnswers";
import { sampleRows } from "./sampleRows";

configure({ asyncUtilTimeout: 30_000 });
const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });

const appStateListeners = new Set();
let problems: string[] = [];

// Closing an app ends its timers. Here they would outlive the test, as the minute that RTK Query keeps an answer does.
const timers = [];
const startTimer = setTimeout;
globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));
  return timers.at(-1);
};
afterAll(() => timers.forEach(clearTimeout));

beforeEach(() => {
  problems = [];
  AppState.currentState = "active";
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  jest.spyOn(console, "error").mockImplementation((...parts) => {
    // The app answers timers and requests by itself, as it does on a phone.
    if (!String(parts[0]).includes("not wrapped in act")) problems.push(parts.join(" "));
  });
});

afterEach(() => {
  act(clearOverlays);
  expect(problems).toEqual([]);
});

/** The real app and its real device modules, signed in to a sample studio on the fake server. */
export async function installApp(role: "manager" | "trainer" | "client") {
  const rows = sampleRows(role);
  const server = Object.assign(fakeServer(sampleAnswers(rows)), { faults: problems });
  const realtime = realtimeEmitter();
  let running;
  await tokenStore.save("a sample token");

  /** A cold start: only storage survives. */
  function launch() {
    running?.unmount();
    const App = createApp({
      ...deviceServices("https://studio.example"),
      httpAdapter: server.adapter,
      realtime,
    });
    running = render(<App />);
  }
  return { rows, server, realtime, launch };
}

export const see = (text: string | RegExp) => screen.findAllByText(text);
export const seeControl = async (label: string | RegExp) => (await screen.findAllByLabelText(label)).at(-1);
export const press = async (label: string | RegExp) => void fireEvent.press(await seeControl(label));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await seeControl(label), text);

/** iOS passes through `inactive` on the way, which Android does not have. */
export function moveApp(to: "active" | "background") {
  for (const state of Platform.OS === "ios" ? ["inactive", to] : [to]) {
    AppState.currentState = state;
    act(() => appStateListeners.forEach((listener) => listener(state)));
  }
}

export function stayAway(seconds: number) {
  moveApp("background");
  jest.setSystemTime(Date.now() + seconds * 1000);
  moveApp("active");
}

/** The prompt itself takes the app out of the front and back. */
export async function answerPrompt(result: object = { success: true }) {
  await waitFor(() => expect(phone.prompts).toHaveLength(1));
  if (Platform.OS === "android") moveApp("background");
  await act(async () => phone.prompts.shift()(result));
  moveApp("active");
}
