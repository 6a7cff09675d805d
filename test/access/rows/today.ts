import { managerOnly, staffOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  getToday: { answers: staffOnly() },
  listWaiting: { answers: staffOnly(), request: () => ({ kind: "unconfirmed" }) },
  listChanges: { answers: managerOnly(), request: ({ client }) => ({ clientId: client.clientId }) },
};
