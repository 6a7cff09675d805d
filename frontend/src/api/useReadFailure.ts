import { useIsOffline } from "../store/hooks";
import { toFailure, unreachable, type Failure } from "./failure";

/** Offline, a request counts as failed at once: on a dead network it would take its whole timeout to say so. */
export function useReadFailure(read: {
  isError: boolean;
  isFetching: boolean;
  error?: unknown;
}): Failure | undefined {
  const isOffline = useIsOffline();
  if (read.isError) return toFailure(read.error);
  return isOffline && read.isFetching ? unreachable : undefined;
}
