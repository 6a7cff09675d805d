import { requestsRoutes } from "@studiolo/contract/requests/routes";
import { definePages } from "../api/definePages";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";
import { useStudio } from "../store/hooks";

export const useRequestPages = definePages(requestsRoutes.listRequests);
export const useRequestTimeOff = defineWrite(requestsRoutes.requestTimeOff);
export const useDecideRequest = defineWrite(requestsRoutes.decideRequest);

const useRequestCount = defineRead(requestsRoutes.countRequests);

/** A trainer's own requests do not wait for them, so only managers get a count. */
export function useRequestsToDecide(): number | undefined {
  return useRequestCount(useStudio().role === "manager" ? {} : null).data?.pending;
}
