import { accountRoutes } from "@studiolo/contract/account/routes";
import { defineDownload } from "../api/defineDownload";
import { defineWrite } from "../api/defineWrite";

export const useExportMyData = defineDownload(accountRoutes.exportMyData);
export const useDeleteAccount = defineWrite(accountRoutes.deleteAccount);
export const useDeleteStudio = defineWrite(accountRoutes.deleteStudio);
