import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { topics } from "@studiolo/contract/events";
import type { SliceDispatch } from "../store/thunk";
import { callServer } from "./callServer";
import { toFailure, type Failure } from "./failure";
import type { ServerCall } from "./serverCall";

export type { UploadFile } from "./serverCall";

const baseQuery: BaseQueryFn<ServerCall, unknown, Failure> = async (call, { dispatch, signal }) => {
  try {
    const { data } = await (dispatch as SliceDispatch)(callServer(call, signal));
    return { data };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

export const serverApi = createApi({
  baseQuery,
  tagTypes: topics,
  refetchOnMountOrArgChange: 10,
  // By default one slow request, such as an upload, would hold back every refetch.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});
