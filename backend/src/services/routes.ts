import { servicesRoutes } from "@studiolo/contract/services/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { listServices } from "./listServices";
import { removeService } from "./removeService";
import { createService, updateService } from "./saveService";

export const servicesFeature: Feature = {
  handlers: [
    read(servicesRoutes.listServices, listServices),
    write(servicesRoutes.createService, (tx, _actor, input) => createService(tx, input)),
    write(servicesRoutes.updateService, (tx, _actor, { serviceId, ...changes }) =>
      updateService(tx, serviceId, changes),
    ),
    write(servicesRoutes.removeService, (tx, _actor, { serviceId }) => removeService(tx, serviceId)),
  ],
};
