import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { topics } from "@studiolo/contract/events";
import { toHttpCall, type Route } from "@studiolo/contract/route";
import { create } from "axios";
import type { AppServices } from "../device/services";
import { forgetSignIn, type AccountState } from "../store/account";
import { toFailure, type Failure } from "./failure";

/** A browser's file, or React Native's description of one. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface ServerCall {
  route: Route;
  request: object;
  idempotencyKey?: string;
  /** The share of an upload that has been sent, from 0 to 1. */
  onProgress?(share: number): void;
}

const usualTimeoutMs = 20_000;
const fileTimeoutMs = 300_000;

// Expo's own fetch rejects React Native's file parts, so requests go through XHR.
const http = create({ adapter: "xhr" });

function asForm(body: Record<string, unknown> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) form.append(name, name === "file" ? (value as Blob) : String(value));
  }
  return form;
}

const callServer: BaseQueryFn<ServerCall, unknown, Failure> = async (
  call,
  { getState, dispatch, extra, signal },
) => {
  const { route, idempotencyKey, onProgress } = call;
  const currentToken = (): AccountState["token"] => (getState() as { account: AccountState }).account.token;
  const token = currentToken();
  const { method, path, query, body } = toHttpCall(route, call.request);
  try {
    const { data } = await http.request<unknown>({
      baseURL: (extra as AppServices).serverUrl,
      method,
      url: path,
      params: query,
      data: route.upload ? asForm(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
        ...(route.upload && { "Content-Type": "multipart/form-data" }),
      },
      timeout: route.upload ? fileTimeoutMs : usualTimeoutMs,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      signal,
    });
    return { data };
  } catch (error) {
    const failure = toFailure(error);
    if (failure.code === "signed_out" && token === currentToken()) void dispatch(forgetSignIn());
    return { error: failure };
  }
};

export const serverApi = createApi({
  baseQuery: callServer,
  tagTypes: topics,
  refetchOnMountOrArgChange: 10,
  endpoints: () => ({}),
});
