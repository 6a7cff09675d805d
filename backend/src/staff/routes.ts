import { staffRoutes } from "@studiolo/contract/staff/routes";
import { trainerScope } from "../platform/actor";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { inviteStaff } from "./inviteStaff";
import { listStaff } from "./listStaff";

export const staffFeature: Feature = {
  handlers: [
    read(staffRoutes.listStaff, async (context, actor) => ({
      items: await listStaff(context, trainerScope(actor)),
    })),
    write(staffRoutes.inviteStaff, (tx, _actor, input) => inviteStaff(tx, input)),
  ],
};
