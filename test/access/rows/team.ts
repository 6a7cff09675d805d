import { managerOnly, type AccessRows } from "../answers";

const theTrainer = ({ trainer }) => ({ staffId: trainer.staffId });

export const rows: AccessRows = {
  listTeam: { answers: managerOnly() },
  updateTeamMember: {
    answers: managerOnly(),
    request: (scene) => ({ ...theTrainer(scene), role: "manager" }),
  },
  removeTeamMember: { answers: managerOnly(), request: theTrainer },
  resendStaffInvitation: { answers: managerOnly(), request: theTrainer },
  handOverStudio: { answers: managerOnly(), request: theTrainer },
};
