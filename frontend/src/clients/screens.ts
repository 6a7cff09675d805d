import type { ScreenEntry } from "../navigation/screenEntry";

declare module "../navigation/screenEntry" {
  interface ScreenParams {
    Clients: { filter?: string } | undefined;
    ClientCard: { clientId: string };
  }
}

export const clientsScreens: ScreenEntry[] = [];
