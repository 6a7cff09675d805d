import { randomUUID } from "node:crypto";
import { studioTransaction } from "../../../backend/src/db/studioTransaction";
import { addOpeningBalances } from "../../../backend/src/money/openingBalances";
import { managerOnly, staffOnly, type AccessRows } from "../answers";

const advance = ({ client, booking }) => ({
  clientId: client.clientId,
  bookingId: booking.id,
  amount: 800,
  method: "cash",
});
const paid = async (scene) => ({ paymentId: (await scene.trainer.takePayment(advance(scene))).id });
const reason = "Wrong client";

export const rows: AccessRows = {
  getDues: {
    answers: staffOnly(),
    request: ({ client, booking }) => ({ clientId: client.clientId, bookingId: booking.id }),
  },
  takePayment: { answers: staffOnly(201), request: advance },
  listPayments: { answers: staffOnly(), request: (scene) => paid(scene).then(() => ({})) },
  getPayment: { answers: staffOnly(), request: paid },
  voidPayment: { answers: staffOnly(), request: async (scene) => ({ ...(await paid(scene)), reason }) },
  refundPayment: {
    answers: managerOnly(201),
    request: async (scene) => ({ ...(await paid(scene)), amount: 300, reason }),
  },
  refundVisit: {
    answers: managerOnly(201),
    request: (scene) => paid(scene).then(() => ({ bookingId: scene.booking.id, amount: 300, reason })),
  },
  writeOffBalance: {
    answers: managerOnly(),
    async request({ server, studio, client }) {
      const balance = { id: randomUUID(), clientId: client.clientId, amount: 2000 };
      await studioTransaction(server.runtime, { studioId: studio.id, topics: [] }, (tx) =>
        addOpeningBalances(tx, [balance]),
      );
      return { balanceId: balance.id, reason };
    },
  },
  getRevenue: { answers: managerOnly(), request: (scene) => paid(scene).then(() => ({})) },
  listDebtors: { answers: managerOnly() },
};
