import { anyClient, managerOnly, thatClient, type AccessRows } from "../answers";

export const rows: AccessRows = {
  listFamily: { answers: anyClient() },
  addChild: { answers: anyClient(201), request: () => ({ name: "Mia Brandt" }) },
  updateFamilyMember: {
    answers: thatClient(),
    request: ({ client }) => ({ clientId: client.clientId, relation: "own" }),
  },
  getCardFamily: { answers: managerOnly(), request: ({ client }) => ({ clientId: client.clientId }) },
  addRelative: {
    answers: managerOnly(),
    request: async ({ manager, client }) => ({
      clientId: client.clientId,
      relativeId: (await manager.createClient({ name: "Mia Brandt" })).id,
    }),
  },
};
