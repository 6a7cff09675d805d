import { z } from "zod";
import { managers, roles, route, staffRoles } from "../route";
import { email, id, listOf, name } from "../values";

export const staffMember = z.object({ id, name: z.string(), role: z.enum(staffRoles) });
export type StaffMember = z.infer<typeof staffMember>;

export const newStaffMember = z.object({ email, name, role: z.enum(staffRoles, "Choose a role") });
export type NewStaffMember = z.infer<typeof newStaffMember>;

/** Past the daily limit of invitations the person is still added, and has to be told some other way. */
const invitedMember = staffMember.extend({ isMailed: z.boolean() });
export type InvitedMember = z.infer<typeof invitedMember>;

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
    output: invitedMember,
    status: 201,
    topics: ["staff"],
  }),
};
