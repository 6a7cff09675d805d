import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  combineReducers,
  configureStore,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore, type Persistor } from "redux-persist";
import { serverApi } from "../api/serverApi";
import type { AppServices } from "../device/services";
import { accountSlice, restoreSignIn, type AccountState } from "./account";

const reducer = combineReducers({
  account: persistReducer(
    { key: "account", storage: AsyncStorage, blacklist: ["token"] },
    accountSlice.reducer,
  ),
  [serverApi.reducerPath]: serverApi.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

function rightsOf({ me }: AccountState): string[] {
  const seats = me?.memberships.filter(({ staffId }) => staffId) ?? [];
  return me ? [me.id, ...seats.map(({ staffId, role }) => `${staffId} ${role}`)] : [];
}

/** Drops every answer, those in flight too, once the account or a staff role that fetched them is gone. */
const dropAnswersOnLostRights: Middleware<object, RootState> = (store) => (next) => (action) => {
  const before = store.getState().account;
  const result = next(action);
  const after = store.getState().account;
  if (before.me !== after.me && rightsOf(before).some((right) => !rightsOf(after).includes(right))) {
    store.dispatch(serverApi.util.resetApiState());
  }
  return result;
};

export function createAppStore(services: AppServices): { store: Store<RootState>; persistor: Persistor } {
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverApi.middleware, dropAnswersOnLostRights),
  });
  const persistor = persistStore(store, null, () => void store.dispatch(restoreSignIn()));
  return { store, persistor };
}
