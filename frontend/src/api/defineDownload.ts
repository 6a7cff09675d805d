import type { Route } from "@studiolo/contract/route";
import { saveFile } from "../device/saveFile";
import { useAppDispatch, useMembership } from "../store/hooks";
import { callServer } from "./callServer";
import { inActiveStudio, type AppRequest } from "./studioRequest";

const attachmentName = /filename="?([^";]+)/;

/** The hook that fetches a route's file, and saves or shares it under the server's name for it. */
export function defineDownload<R extends Route & { download: string }>(
  route: R,
): () => (request: AppRequest<R>) => Promise<void> {
  return function useDownload() {
    const dispatch = useAppDispatch();
    const membership = useMembership();
    return async (given) => {
      const request = inActiveStudio(route, given, membership);
      const { data, headers } = await dispatch(callServer({ route, request }));
      await saveFile({
        name: attachmentName.exec(String(headers["content-disposition"]))?.[1] ?? "studiolo",
        mediaType: route.download,
        content: new Uint8Array(data as ArrayBuffer),
      });
    };
  };
}
