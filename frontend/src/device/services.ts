import type { SocketEvent } from "@studiolo/contract/events";
import type { PushService } from "@studiolo/contract/push";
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
  onSignedOut(): void;
}

export interface Realtime {
  /** Returns the function that disconnects. */
  connect(token: string, listener: RealtimeListener): () => void;
}

/** What an entry point hands to the app. */
export interface AppServices {
  serverUrl: string;
  tokenStore: TokenStore;
  realtime: Realtime;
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
