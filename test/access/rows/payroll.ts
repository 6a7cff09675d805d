import { managerOnly, staffOnly, type AccessRows } from "../answers";

const month = "2027-03";
const rate = ({ trainer }) => ({
  staffId: trainer.staffId,
  rateType: "session",
  rate: 1500,
  from: "2027-03-01",
});
const bonus = ({ trainer }) => ({
  staffId: trainer.staffId,
  kind: "bonus",
  date: "2027-03-01",
  amount: 5000,
  reason: "Open day",
});

async function payout(scene) {
  await scene.manager.addPayEntry(bonus(scene));
  return { staffId: scene.trainer.staffId, month, amount: 1000 };
}

async function fullStatement(scene) {
  await scene.manager.addRate(rate(scene));
  await scene.manager.updateBooking({ bookingId: scene.booking.id, status: "attended" });
  await scene.manager.addPayout(await payout(scene));
  return { staffId: scene.trainer.staffId, month };
}

export const rows: AccessRows = {
  listPayroll: { answers: staffOnly(), request: () => ({ month }) },
  getPayStatement: { answers: staffOnly(), request: fullStatement },
  addRate: { answers: managerOnly(201), request: rate },
  removeRate: {
    answers: managerOnly(),
    request: async (scene) => ({ rateId: (await scene.manager.addRate(rate(scene))).id }),
  },
  addPayEntry: { answers: managerOnly(201), request: bonus },
  removePayEntry: {
    answers: managerOnly(),
    request: async (scene) => ({ entryId: (await scene.manager.addPayEntry(bonus(scene))).id }),
  },
  addPayout: { answers: managerOnly(201), request: payout },
  undoPayout: {
    answers: managerOnly(),
    request: async (scene) => ({ payoutId: (await scene.manager.addPayout(await payout(scene))).id }),
  },
};
