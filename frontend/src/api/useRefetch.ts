import type { Topic } from "@studiolo/contract/events";
import { useSteady } from "../components/useSteady";
import { useAppDispatch } from "../store/hooks";
import { serverApi } from "./serverApi";

/** For changes that no socket event tells of. The function reads again whatever is shown of the topics. */
export function useRefetch(topics: readonly Topic[]): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return useSteady(() => {
    dispatch(serverApi.util.invalidateTags([...topics]));
    return Promise.all(dispatch(serverApi.util.getRunningQueriesThunk()));
  });
}
