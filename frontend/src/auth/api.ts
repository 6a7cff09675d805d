import { authRoutes, type Me } from "@studiolo/contract/auth/routes";
import { botsRoutes } from "@studiolo/contract/bots/routes";
import { useEffect } from "react";
import { defineRead, type Reading } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";
import { meLoaded } from "../store/account";
import { useAppDispatch, useAppSelector } from "../store/hooks";

export const useSendCode = defineWrite(authRoutes.sendCode);
export const useVerifyCode = defineWrite(authRoutes.verifyCode);
export const useFoundBots = defineRead(botsRoutes.findBots);
export const useSignOut = defineWrite(authRoutes.signOut);
export const useUpdateMe = defineWrite(authRoutes.updateMe);
const useFetchMe = defineWrite({ ...authRoutes.getMe, topics: [] });
const useMeReading = defineRead(authRoutes.getMe);

/** The stored account, kept in step with the server's. */
export function useCurrentAccount(): Reading<Me> {
  const dispatch = useAppDispatch();
  const { token, me } = useAppSelector((state) => state.account);
  const reading = useMeReading(token ? {} : null);
  useEffect(() => {
    if (reading.data) dispatch(meLoaded(reading.data));
  }, [reading.data, dispatch]);
  return { ...reading, data: me ?? undefined };
}

/** For a step that must wait until a new membership is known. */
export function useRefreshAccount(): () => Promise<Me> {
  const dispatch = useAppDispatch();
  const fetchMe = useFetchMe();
  return async () => dispatch(meLoaded(await fetchMe({}))).payload;
}
