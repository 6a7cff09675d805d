import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import type { Me, Membership } from "@studiolo/contract/auth/routes";
import type { AppServices } from "../device/services";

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
      if (state.token && JSON.stringify(state.me) !== JSON.stringify(payload)) state.me = payload;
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

type AccountThunk = ThunkAction<Promise<void>, unknown, AppServices, UnknownAction>;

export function restoreSignIn(): AccountThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    const token = await tokenStore.read();
    dispatch(token ? tokenRead(token) : signedOut());
  };
}

export function signIn({ token, user }: { token: string; user: Me }): AccountThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.save(token);
    dispatch(tokenRead(token));
    dispatch(meLoaded(user));
  };
}

/** Clears everything of the account from this device. */
export function forgetSignIn(): AccountThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    dispatch(signedOut());
    await tokenStore.clear();
  };
}
