import type { DetailsOf, ErrorBody, RefusalCode } from "@studiolo/contract/Refusal";
import { isAxiosError } from "axios";

/** Why a request failed, as a sentence for people. */
export interface Failure extends Partial<ErrorBody> {
  kind: "offline" | "refused" | "broken";
  message: string;
  status?: number;
  /** It never left the device. */
  isUnsent?: boolean;
}

export const unreachable: Failure = {
  kind: "offline",
  message: "Studiolo cannot be reached. Check your connection and try again.",
};

export function isFailure(value: unknown): value is Failure {
  return typeof value === "object" && value !== null && "kind" in value && "message" in value;
}

export function mayHaveSaved({ kind, isUnsent }: Failure): boolean {
  return kind !== "refused" && !isUnsent;
}

/** For background work that is tried again later. Anything but a failed request is a fault, and goes on. */
export function ignoreFailure(error: unknown): undefined {
  if (!isFailure(error)) throw error;
}

/** The details of one particular refusal, for a screen that can offer a way out of it. */
export function refusalDetails<Code extends RefusalCode>(
  error: unknown,
  code: Code,
): DetailsOf<Code> | undefined {
  return isFailure(error) && error.code === code ? (error.details as DetailsOf<Code>) : undefined;
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  if (isAxiosError(error) && !response) return unreachable;
  if (response?.data?.code && response.data.message) {
    return { ...response.data, status: response.status, kind: response.status < 500 ? "refused" : "broken" };
  }
  return {
    kind: "broken",
    status: response?.status,
    message: "Something went wrong on our side. Try again.",
  };
}
