import { regularsRoutes } from "@studiolo/contract/regulars/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useSeriesDates = defineRead(regularsRoutes.previewEnrolment);
export const useEnrol = defineWrite(regularsRoutes.enrol);
export const useLeaveSeries = defineWrite(regularsRoutes.leaveSeries);
export const useMoveBooking = defineWrite(regularsRoutes.moveBooking);
export const useSayCannotCome = defineWrite(regularsRoutes.sayCannotCome);
export const useWithdrawCannotCome = defineWrite(regularsRoutes.withdrawCannotCome);
export const useFlaggedBookings = defineRead(regularsRoutes.listCannotCome);
export const useReleasePlace = defineWrite(regularsRoutes.releasePlace);
