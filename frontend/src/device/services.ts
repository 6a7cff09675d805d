import type { SocketEvent } from "@studiolo/contract/events";
import type { PushService } from "@studiolo/contract/push";
import type { Instant } from "@studiolo/contract/time";
import type { AxiosRequestConfig } from "axios";
import { createContext, useContext, type ComponentType } from "react";
import type { PaymentSheet } from "./paymentSheet";

export interface TokenStore {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface RealtimeListener {
  onEvent(event: SocketEvent): void;
  /** Connected, at first or again. Events before this moment were missed. */
  onReady(): void;
  onLost(): void;
  onSignedOut(): void;
}

export interface Realtime {
  /** Returns the function that disconnects. */
  connect(token: string, listener: RealtimeListener): () => void;
}

export interface Biometrics {
  /** The device has a sensor, and knows a face or a finger. */
  isSetUp(): Promise<boolean>;
  ask(reason: string): Promise<"passed" | "dismissed" | "failed">;
}

export interface CalendarEvent {
  title: string;
  /** Holds the booking's address, so no two events have the same. */
  notes: string;
  start: Instant;
  end: Instant;
  timeZone: string;
  /** Minutes before the start. */
  alertMin: number;
}

export interface DeviceCalendar {
  hasAccess(): Promise<boolean>;
  askForAccess(): Promise<boolean>;
  /** The event's id, or null where the device has no calendar to write to. */
  add(event: CalendarEvent): Promise<string | null>;
  /** False if the event is gone. `placed` is the event as it was last written. */
  change(eventId: string, event: CalendarEvent, placed: CalendarEvent): Promise<boolean>;
  remove(eventId: string, placed: CalendarEvent): Promise<void>;
}

export interface CrashReporter {
  setStudio(studioId: string | undefined): void;
  reportError(error: unknown): void;
  /** The path is the route's pattern, with no ids or query in it. */
  reportFailedRequest(request: { method: string; path: string; status?: number }): void;
}

/** What an entry point hands to the app. */
export interface AppServices {
  serverUrl: string;
  httpAdapter: AxiosRequestConfig["adapter"];
  tokenStore: TokenStore;
  realtime: Realtime;
  biometrics?: Biometrics;
  calendar?: DeviceCalendar;
  crashReporter?: CrashReporter;
  push?: Pick<PushService, "register" | "onReceive">;
  paymentSheet?: PaymentSheet;
  /** Drawn under the sign-in form. */
  SignInFooter?: ComponentType;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error("The app was rendered without its services");
  return services;
}
