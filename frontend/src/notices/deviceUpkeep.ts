import { useEffect } from "react";
import { notifications } from "../device/notifications";
import { useAppServices } from "../device/services";
import { useAppDispatch, useMe } from "../store/hooks";
import { useSavePushToken } from "./api";

/** A sign-in by bot gets no push, as a device hears of all the account's studios. */
export function usePushRegistration(): void {
  const { push } = useAppServices();
  const mayRegister = useMe().onlyStudioId === null;
  const savePushToken = useSavePushToken();
  useEffect(() => {
    if (!push || !mayRegister) return;
    push
      .register()
      .then((token) => (token ? savePushToken({ token }) : null))
      // The next start tries again.
      .catch(() => undefined);
  }, [push, mayRegister, savePushToken]);
}

/** Banners hold names, so they leave with the account. Closing the app leaves them. */
export function useDismissAtSignOut(): void {
  const dispatch = useAppDispatch();
  useEffect(
    () => () =>
      dispatch((_dispatch, getState) => {
        if (!getState().account.token) void notifications.dismissAll();
      }),
    [dispatch],
  );
}
