import { Refusal } from "@studiolo/contract/Refusal";
import { teamRoutes } from "@studiolo/contract/team/routes";
import type { Feature } from "../platform/feature";
import { read, write } from "../platform/http/handlers";
import { mailInvitation } from "../staff/mailInvitation";
import { handOverStudio } from "./handOverStudio";
import { listTeam } from "./listTeam";
import { changeSeat, findSeat } from "./seats";

export const teamFeature: Feature = {
  handlers: [
    read(teamRoutes.listTeam, async (context) => ({ items: await listTeam(context) })),
    write(teamRoutes.updateTeamMember, async (tx, _actor, { staffId, ...changes }) =>
      changeSeat(tx, await findSeat(tx, staffId), changes),
    ),
    write(teamRoutes.removeTeamMember, async (tx, _actor, { staffId }) =>
      changeSeat(tx, await findSeat(tx, staffId), { removedAt: tx.now }),
    ),
    write(teamRoutes.resendStaffInvitation, async (tx, _actor, { staffId }) => {
      const isMailed = await mailInvitation(tx, await findSeat(tx, staffId));
      if (!isMailed) throw new Refusal("mail_limit_reached", { kind: "invitation" });
      return {};
    }),
    write(teamRoutes.handOverStudio, handOverStudio),
  ],
};
