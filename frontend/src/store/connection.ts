import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface ConnectionState {
  /** The server does not answer, whether or not there is a network. */
  isOffline: boolean;
}

const initialState: ConnectionState = { isOffline: false };

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    serverReached(state, { payload: isReached }: PayloadAction<boolean>) {
      state.isOffline = !isReached;
    },
  },
});

export const { serverReached } = connectionSlice.actions;
