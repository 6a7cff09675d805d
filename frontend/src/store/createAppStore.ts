import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  combineReducers,
  configureStore,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { serverApi } from "../api/serverApi";
import type { AppServices } from "../device/services";
import { accountSlice, hasLostRights, restoreSignIn, signedOut } from "./account";
import { calendarSlice } from "./calendarEvents";
import { connectionSlice } from "./connection";
import { copyStorage } from "./copyStorage";
import { lockSlice } from "./lock";
import { outboxSlice } from "./outbox";
import { allCopiesDropped, copiesReducer } from "./savedCopies";
import type { AppSlices } from "./thunk";

export type RootState = AppSlices & { [serverApi.reducerPath]: ReturnType<typeof serverApi.reducer> };
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

/** Drops every answer, those in flight too, once the account or a staff role that fetched them is gone. */
const dropAnswersOnLostRights: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState().account;
  const result = next(action);
  if (signedOut.match(action) || hasLostRights(before, store.getState().account)) {
    store.dispatch(allCopiesDropped());
    store.dispatch(serverApi.util.resetApiState());
  }
  return result;
};

export function createAppStore(services: AppServices): Store<RootState> {
  // With a timeout, a slow read would count as empty storage and be written over.
  const persisted = { storage: AsyncStorage, timeout: 0 };
  const inParts = { storage: copyStorage(), serialize: false, deserialize: false };
  const store = configureStore({
    reducer: combineReducers({
      account: persistReducer({ ...persisted, key: "account", blacklist: ["token"] }, accountSlice.reducer),
      calendar: persistReducer({ ...persisted, key: "calendar" }, calendarSlice.reducer),
      copies: persistReducer({ ...persisted, ...inParts, key: "copies" }, copiesReducer),
      outbox: persistReducer({ ...persisted, key: "outbox", blacklist: ["onTheirWay"] }, outboxSlice.reducer),
      connection: connectionSlice.reducer,
      lock: lockSlice.reducer,
      [serverApi.reducerPath]: serverApi.reducer,
    }),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverApi.middleware, dropAnswersOnLostRights),
  });
  persistStore(store, null, () => void store.dispatch(restoreSignIn()));
  return store;
}
