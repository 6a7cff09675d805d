import { noticesRoutes } from "@studiolo/contract/notices/routes";
import { defineWrite } from "../api/defineWrite";

export const useSavePushToken = defineWrite(noticesRoutes.savePushToken);
