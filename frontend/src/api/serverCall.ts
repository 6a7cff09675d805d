import { toHttpCall, type Route } from "@studiolo/contract/route";
import type { AxiosRequestConfig, AxiosResponseHeaders } from "axios";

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

function asForm(body: Record<string, unknown> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) form.append(name, name === "file" ? (value as Blob) : String(value));
  }
  return form;
}

function bytesOrRefusal(bytes: ArrayBuffer, headers: AxiosResponseHeaders, status?: number): unknown {
  const isRefusal = status !== 200 && String(headers["content-type"]).startsWith("application/json");
  return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

export function toAxiosConfig(
  { route, request, idempotencyKey, onProgress }: ServerCall,
  token: string | null | undefined,
): AxiosRequestConfig {
  const { method, path, query, body } = toHttpCall(route, request);
  return {
    method,
    url: path,
    params: query,
    data: route.upload ? asForm(body) : body,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
      ...(route.upload && { "Content-Type": "multipart/form-data" }),
    },
    timeout: route.upload || route.download ? fileTimeoutMs : usualTimeoutMs,
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    ...(route.download && { responseType: "arraybuffer", transformResponse: bytesOrRefusal }),
  };
}
