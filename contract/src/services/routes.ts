import { z } from "zod";
import { limits } from "../limits";
import { managers, roles, route } from "../route";
import { serviceColourCount } from "../tokens";
import { amount, capacity, durationMin, id, listOf, longText, name, wholeNumber } from "../values";

export const serviceKinds = ["group", "appointment"] as const;

const essentials = z.object({ name, durationMin, capacity, price: amount });
const options = z.object({
  kind: z.enum(serviceKinds),
  description: longText,
  cleanupMin: wholeNumber(0, limits.longestCleanupMin),
  stepMin: wholeNumber(5, 240),
  colour: wholeNumber(0, serviceColourCount - 1),
  /** Who offers it. Empty means all staff. */
  staffIds: z.array(id).max(500),
  archived: z.boolean(),
});

const service = z.object({ id, ...essentials.shape, ...options.shape });
export type Service = z.infer<typeof service>;

export const newService = essentials.extend(options.partial().shape);
export type NewService = z.infer<typeof newService>;

export const servicesRoutes = {
  listServices: route({
    method: "GET",
    path: "/studios/:studioId/services",
    summary: "The services; archived ones for staff only",
    access: roles,
    output: listOf(service),
    topics: ["services"],
  }),
  createService: route({
    method: "POST",
    path: "/studios/:studioId/services",
    summary: "Add a service",
    access: managers,
    input: newService,
    output: service,
    status: 201,
    topics: ["services"],
  }),
  updateService: route({
    method: "PATCH",
    path: "/studios/:studioId/services/:serviceId",
    summary: "Edit, archive or restore a service",
    access: managers,
    input: newService.partial(),
    output: service,
    topics: ["services", "schedule"],
  }),
  removeService: route({
    method: "DELETE",
    path: "/studios/:studioId/services/:serviceId",
    summary: "Delete a service, or archive it if it has been used",
    access: managers,
    output: z.object({ archived: z.boolean() }),
    topics: ["services"],
  }),
};
