import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Me, Membership } from "@studiolo/contract/auth/routes";
import { clearOverlays } from "../components/overlays/overlayState";
import { offerQuickActions } from "../device/quickActions";
import { forgetSavedFiles } from "../device/saveFile";
import { unlocked } from "./lock";
import type { AppThunk } from "./thunk";

export interface AccountState {
  /** Undefined until the token store has been read. It is never persisted with the rest. */
  token: string | null | undefined;
  me: Me | null;
  /** What was picked in the switcher. It can be a studio that was found but not yet booked. */
  chosen: Membership | null;
}

const initialState: AccountState = { token: undefined, me: null, chosen: null };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    tokenRead(state, { payload }: PayloadAction<string | null>) {
      state.token = payload;
    },
    meLoaded(state, { payload }: PayloadAction<Me>) {
      // Every screen depends on this, so an unchanged answer must not redraw them.
      if (!state.token || JSON.stringify(state.me) === JSON.stringify(payload)) return;
      const isInChosen = (me: Me | null): boolean =>
        me?.memberships.some(({ studio }) => studio.id === state.chosen?.studio.id) ?? false;
      if (state.me?.id !== payload.id || (isInChosen(state.me) && !isInChosen(payload))) state.chosen = null;
      state.me = payload;
    },
    membershipChosen(state, { payload }: PayloadAction<Membership>) {
      state.chosen = payload;
    },
    signedOut: (): AccountState => ({ ...initialState, token: null }),
  },
});

export const { tokenRead, meLoaded, membershipChosen, signedOut } = accountSlice.actions;

/** The chosen membership as the server last described it, so that a demotion or removal shows at once. */
export function activeMembership({ me, chosen }: AccountState): Membership | null {
  const memberships = me?.memberships ?? [];
  const isClient = chosen?.role === "client";
  const current = memberships.find(
    ({ studio, role }) => studio.id === chosen?.studio.id && (role === "client") === isClient,
  );
  return current ?? (isClient && !me?.onlyStudioId ? chosen : memberships[0]) ?? null;
}

function rightsOf({ me }: AccountState): string[] {
  const seats = me?.memberships.filter(({ staffId }) => staffId) ?? [];
  return me ? [me.id, ...seats.map(({ staffId, role }) => `${staffId} ${role}`)] : [];
}

/** Whether the account, or a staff role that it had, is gone. */
export function hasLostRights(before: AccountState, after: AccountState): boolean {
  return before.me !== after.me && rightsOf(before).some((right) => !rightsOf(after).includes(right));
}

export function restoreSignIn(): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    const token = await tokenStore.read();
    dispatch(token ? tokenRead(token) : signedOut());
  };
}

export function signIn({ token, user }: { token: string; user: Me }): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.save(token);
    dispatch(unlocked());
    dispatch(tokenRead(token));
    dispatch(meLoaded(user));
  };
}

/** Clears everything of the account from this device. */
export function forgetSignIn(): AppThunk {
  return async (dispatch, getState, { tokenStore, calendar }) => {
    if (!getState().account.token) return;
    const seen = Object.values(getState().calendar.bookings);
    dispatch(signedOut());
    clearOverlays();
    await tokenStore.clear();
    offerQuickActions([]);
    forgetSavedFiles();
    // Nothing would keep these events true any more.
    await Promise.all(seen.map(({ eventId, event }) => eventId && calendar?.remove(eventId, event)));
  };
}
