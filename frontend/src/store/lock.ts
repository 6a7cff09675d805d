import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const lockAfterMin = 5;

export interface LockState {
  /** The person has to prove who they are, if their account has the lock on. */
  isDue: boolean;
  /** When the app went to the background. Timers stop there, so only a timestamp can tell how long it was. */
  leftAtMs: number | null;
}

const initialState: LockState = { isDue: true, leftAtMs: null };

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    appLeft(state, { payload: nowMs }: PayloadAction<number>) {
      state.leftAtMs ??= nowMs;
    },
    appReturned(state, { payload: nowMs }: PayloadAction<number>) {
      const awayMs = nowMs - (state.leftAtMs ?? nowMs);
      // Turning the phone's clock back is no way in.
      state.isDue ||= awayMs >= lockAfterMin * 60_000 || awayMs < 0;
      state.leftAtMs = null;
    },
    unlocked: (): LockState => ({ isDue: false, leftAtMs: null }),
  },
});

export const { appLeft, appReturned, unlocked } = lockSlice.actions;
