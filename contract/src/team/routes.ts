import { z } from "zod";
import { managers, route } from "../route";
import { newStaffMember, staffMember } from "../staff/routes";
import { done, id, instant, listOf } from "../values";

const teamMember = staffMember.extend({
  email: z.string(),
  isOwner: z.boolean(),
  /** Someone has proved the invited address. */
  hasJoined: z.boolean(),
  removedAt: instant.nullable(),
  /** Scheduled sessions that have not ended. A former member's need cover. */
  upcomingSessions: z.int(),
});
export type TeamMember = z.infer<typeof teamMember>;

export const memberDetails = newStaffMember.omit({ email: true });
export type MemberDetails = z.infer<typeof memberDetails>;

export const teamRoutes = {
  listTeam: route({
    method: "GET",
    path: "/studios/:studioId/team",
    summary: "Present and former staff, with their addresses",
    access: managers,
    output: listOf(teamMember),
    topics: ["staff", "schedule"],
  }),
  updateTeamMember: route({
    method: "PATCH",
    path: "/studios/:studioId/staff/:staffId",
    summary: "Change someone's role, or the name that clients see",
    access: managers,
    input: memberDetails.partial(),
    output: teamMember,
    topics: ["staff", "schedule", "me"],
  }),
  removeTeamMember: route({
    method: "DELETE",
    path: "/studios/:studioId/staff/:staffId",
    summary: "End someone's access, keeping their history and unpaid pay",
    access: managers,
    output: teamMember,
    topics: ["staff", "schedule", "requests", "me"],
  }),
  resendStaffInvitation: route({
    method: "POST",
    path: "/studios/:studioId/staff/:staffId/invitation",
    summary: "Mail the invitation again",
    access: managers,
    output: done,
    topics: [],
  }),
  handOverStudio: route({
    method: "PUT",
    path: "/studios/:studioId/owner",
    summary: "Make another member of the team the owner; only the owner may",
    access: managers,
    input: z.object({ staffId: id }),
    output: teamMember,
    topics: ["staff", "me"],
  }),
};
