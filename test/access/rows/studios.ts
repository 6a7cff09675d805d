import { randomUUID } from "node:crypto";
import { anySignIn, emailSignIn, managerOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  registerStudio: {
    answers: emailSignIn(201),
    request: () => ({ name: "Second", field: "beauty", timeZone: "Europe/Berlin", slug: randomUUID() }),
  },
  checkSlug: { answers: emailSignIn(), request: () => ({ wanted: "lotus" }) },
  findStudios: { answers: anySignIn(), request: () => ({ query: "lotus" }) },
  getStudio: { answers: anySignIn() },
  updateStudio: { answers: managerOnly(), request: () => ({ cancelHours: 6 }) },
  listServices: { answers: anySignIn() },
  createService: {
    answers: managerOnly(201),
    request: () => ({ name: "Pilates", durationMin: 50, capacity: 8, price: 900 }),
  },
  updateService: {
    answers: managerOnly(),
    request: ({ studio }) => ({ serviceId: studio.service.id, price: 900 }),
  },
  removeService: { answers: managerOnly(), request: ({ studio }) => ({ serviceId: studio.service.id }) },
};
