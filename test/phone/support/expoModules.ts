import { Platform } from "react-native";

/** What the mocked Expo modules know of the phone. Each follows the installed library's own source. */
function newPhone() {
  return {
    keychain: new Map<string, string>(),
    allowsCalendar: true,
    hasCalendarAccess: false,
    calendars: [
      { id: "holidays", allowsModifications: false, isVisible: true, isPrimary: true },
      { id: "work", allowsModifications: true, isVisible: true },
      { id: "own", allowsModifications: true, isVisible: true, isPrimary: true },
    ],
    events: new Map(),
    /** The open biometric prompts, each as the function that answers it. */
    prompts: [],
    isHiddenInSwitcher: false,
    quickActions: [],
  };
}

export const phone = newPhone();
export const resetPhone = () => Object.assign(phone, newPhone());

function onlyOn(platform: string) {
  if (Platform.OS !== platform) throw new Error(`This method is not available on ${Platform.OS}`);
}

export const secureStore = {
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const localAuthentication = {
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
  authenticateAsync: () => new Promise((resolve) => phone.prompts.push(resolve)),
};

function switchHiding(platform: string, isHidden: boolean) {
  return async () => {
    onlyOn(platform);
    phone.isHiddenInSwitcher = isHidden;
  };
}

export const screenCapture = {
  enableAppSwitcherProtectionAsync: switchHiding("ios", true),
  disableAppSwitcherProtectionAsync: switchHiding("ios", false),
  preventScreenCaptureAsync: switchHiding("android", true),
  allowScreenCaptureAsync: switchHiding("android", false),
};

let madeEvents = 0;

function eventObject(event) {
  return {
    ...event,
    update: async (details) => void Object.assign(event, details),
    delete: async () => void phone.events.delete(event.id),
  };
}

function calendarObject(facts) {
  return {
    ...facts,
    listEvents: async (from, to) =>
      [...phone.events.values()]
        .filter(
          ({ calendarId, startDate, endDate }) => calendarId === facts.id && startDate < to && endDate > from,
        )
        .map(eventObject),
    async createEvent(details) {
      const event = { ...details, id: String(++madeEvents), calendarId: facts.id };
      phone.events.set(event.id, event);
      return event;
    },
  };
}

export const calendar = {
  EntityTypes: { EVENT: "event" },
  getCalendarPermissions: async () => ({ granted: phone.hasCalendarAccess }),
  requestCalendarPermissions: async () => ({ granted: (phone.hasCalendarAccess = phone.allowsCalendar) }),
  async getCalendars(entityType) {
    if (Platform.OS === "ios" && entityType !== "event") throw new Error("REMINDERS permission is required");
    return phone.calendars.map(calendarObject);
  },
  getDefaultCalendarSync() {
    onlyOn("ios");
    return calendarObject({ id: "own" });
  },
  ExpoCalendarEvent: {
    async get(id) {
      // On iOS an event's `id` is one of EventKit's identifiers, and this looks up another.
      if (Platform.OS === "ios" || !phone.events.has(id))
        throw new Error(`Event with id ${id} could not be found`);
      return eventObject(phone.events.get(id));
    },
  },
};

export const quickActionListeners = [];

export const quickActions = {
  initial: undefined,
  setItems: async (items) => void (phone.quickActions = items),
  addListener: (listener) => void quickActionListeners.push(listener),
};

const subscription = { remove() {} };

export const notifications = {
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true, status: "undetermined" }),
  addNotificationResponseReceivedListener: () => subscription,
  getLastNotificationResponse: () => null,
  getPresentedNotificationsAsync: async () => [],
  clearLastNotificationResponse() {},
  dismissAllNotificationsAsync: async () => {},
};
