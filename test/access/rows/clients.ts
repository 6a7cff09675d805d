import { invitationSecret } from "../../support/frontDesk";
import { emailSignIn, managerOnly, staffOnly, type AccessRows } from "../answers";

const theCard = ({ client }) => ({ clientId: client.clientId });
const newCardId = async ({ manager }) => (await manager.createClient({ name: "Walk In" })).id;
const invitation = async (scene) => ({
  secret: await invitationSecret(scene.studio, await newCardId(scene)),
});

export const rows: AccessRows = {
  createClient: { answers: staffOnly(201), request: () => ({ name: "Walk In" }) },
  searchClients: { answers: staffOnly(), request: () => ({ query: "clara" }) },
  getClient: { answers: staffOnly(), request: theCard },
  listClientBookings: { answers: staffOnly(), request: theCard },
  updateClient: { answers: managerOnly(), request: (scene) => ({ ...theCard(scene), note: "Bad knee" }) },
  unlinkClient: { answers: managerOnly(), request: theCard },
  mergeClients: {
    answers: managerOnly(),
    request: async (scene) => ({ ...theCard(scene), duplicateId: await newCardId(scene) }),
  },
  inviteClient: {
    answers: managerOnly(201),
    request: async (scene) => ({ clientId: await newCardId(scene) }),
  },
  previewInvitation: { answers: emailSignIn(), request: invitation },
  acceptInvitation: { answers: emailSignIn(), request: invitation },
};
