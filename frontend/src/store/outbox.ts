import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedOut } from "./account";

export interface UnsentMessage {
  threadKey: string;
  draftId: string;
  text: string;
  /** Why the server said no, if it did. */
  refusal?: string;
}

/** What has been written in chats and has not arrived. It outlives the screen and the app, but not the sign-in. */
export interface OutboxState {
  typedByThread: Record<string, string>;
  /** Oldest first. */
  unsent: UnsentMessage[];
  /** Never persisted: what was on its way when the app closed shows as not sent. */
  onTheirWay: string[];
}

const initialState: OutboxState = { typedByThread: {}, unsent: [], onTheirWay: [] };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    textTyped(state, { payload }: PayloadAction<{ threadKey: string; text: string }>) {
      if (payload.text === "") delete state.typedByThread[payload.threadKey];
      else state.typedByThread[payload.threadKey] = payload.text;
    },
    sendingBegan(state, { payload: message }: PayloadAction<UnsentMessage>) {
      if (!state.unsent.some(({ draftId }) => draftId === message.draftId)) state.unsent.push(message);
      state.onTheirWay.push(message.draftId);
    },
    sendingFailed(state, { payload: failed }: PayloadAction<UnsentMessage>) {
      state.unsent = state.unsent.map((message) => (message.draftId === failed.draftId ? failed : message));
      state.onTheirWay = state.onTheirWay.filter((draftId) => draftId !== failed.draftId);
    },
    draftsDropped(state, { payload: draftIds }: PayloadAction<string[]>) {
      state.unsent = state.unsent.filter(({ draftId }) => !draftIds.includes(draftId));
      state.onTheirWay = state.onTheirWay.filter((draftId) => !draftIds.includes(draftId));
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { textTyped, sendingBegan, sendingFailed, draftsDropped } = outboxSlice.actions;
