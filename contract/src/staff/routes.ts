import { z } from "zod";
import { managers, roles, route, staffRoles } from "../route";
import { email, id, listOf, name } from "../values";

export const staffMember = z.object({ id, name: z.string(), role: z.enum(staffRoles) });
export type StaffMember = z.infer<typeof staffMember>;

export const newStaffMember = z.object({ email, name, role: z.enum(staffRoles, "Choose a role") });
export type NewStaffMember = z.infer<typeof newStaffMember>;

export const staffRoutes = {
  listStaff: route({
    method: "GET",
    path: "/studios/:studioId/staff",
    summary: "The present team; a trainer gets only their own record",
    access: roles,
    output: listOf(staffMember),
    topics: ["staff"],
  }),
  inviteStaff: route({
    method: "POST",
    path: "/studios/:studioId/staff",
    summary: "Invite someone to the team",
    access: managers,
    input: newStaffMember,
    output: staffMember,
    status: 201,
    topics: ["staff"],
  }),
};
