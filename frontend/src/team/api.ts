import { staffRoutes } from "@studiolo/contract/staff/routes";
import { teamRoutes } from "@studiolo/contract/team/routes";
import { defineWrite } from "../api/defineWrite";

export const useInviteStaff = defineWrite(staffRoutes.inviteStaff);
export const useResendInvitation = defineWrite(teamRoutes.resendStaffInvitation);
export const useUpdateTeamMember = defineWrite(teamRoutes.updateTeamMember);
export const useRemoveTeamMember = defineWrite(teamRoutes.removeTeamMember);
export const useHandOverStudio = defineWrite(teamRoutes.handOverStudio);
