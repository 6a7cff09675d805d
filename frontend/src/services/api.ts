import { servicesRoutes } from "@studiolo/contract/services/routes";
import { defineRead } from "../api/defineRead";
import { defineWrite } from "../api/defineWrite";

export const useServices = defineRead(servicesRoutes.listServices);
export const useCreateService = defineWrite(servicesRoutes.createService);
export const useUpdateService = defineWrite(servicesRoutes.updateService);
export const useRemoveService = defineWrite(servicesRoutes.removeService);
