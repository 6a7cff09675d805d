import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import type { AppServices } from "../device/services";
import type { AccountState } from "./account";
import type { CalendarState } from "./calendarEvents";
import type { ConnectionState } from "./connection";
import type { LockState } from "./lock";
import type { OutboxState } from "./outbox";
import type { CopiesState } from "./savedCopies";

/** The app's own slices. The whole state cannot be named here, since RTK Query's part is built on these thunks. */
export interface AppSlices {
  account: AccountState;
  calendar: CalendarState;
  connection: ConnectionState;
  copies: CopiesState;
  lock: LockState;
  outbox: OutboxState;
}

export type SliceDispatch = ThunkDispatch<AppSlices, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, AppSlices, AppServices, UnknownAction>;
