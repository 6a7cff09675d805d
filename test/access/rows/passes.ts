import { anySignIn, managerOnly, staffOnly, thoseInvolved, type AccessRows } from "../answers";

const terms = { name: "8 visits", visits: 8, validDays: 30, price: 4800 };
const freeze = { from: "2027-03-01", to: "2027-03-05" };
const reason = "Moved away";

const onSale = async ({ manager }) => ({ typeId: (await manager.createPassType(terms)).id });
const sale = async (scene) => ({
  ...(await onSale(scene)),
  clientId: scene.client.clientId,
  payment: { method: "card", amount: 4800 },
});
const sold =
  (more = {}) =>
  async (scene) => ({ passId: (await scene.manager.sellPass(await sale(scene))).id, ...more });

export const rows: AccessRows = {
  listPassTypes: { answers: anySignIn(), request: (scene) => onSale(scene).then(() => ({})) },
  createPassType: {
    answers: managerOnly(201),
    request: ({ studio }) => ({ ...terms, serviceIds: [studio.service.id] }),
  },
  updatePassType: {
    answers: managerOnly(),
    request: async (scene) => ({ ...(await onSale(scene)), price: 1 }),
  },
  removePassType: { answers: managerOnly(), request: onSale },
  sellPass: { answers: managerOnly(201), request: sale },
  getPass: {
    answers: { ...thoseInvolved(), trainer: 403 },
    async request(scene) {
      const { passId } = await sold()(scene);
      await scene.manager.payByPass({ bookingId: scene.booking.id, passId });
      return { passId };
    },
  },
  sharePass: { answers: managerOnly(), request: sold({ shared: true }) },
  freezePass: { answers: managerOnly(201), request: sold(freeze) },
  endFreeze: {
    answers: managerOnly(),
    async request(scene) {
      const { id: passId } = await scene.manager.freezePass(await sold(freeze)(scene));
      return { passId, freezeId: (await scene.manager.getPass({ passId })).freezes[0].id };
    },
  },
  extendPass: { answers: managerOnly(201), request: sold({ days: 5 }) },
  adjustPass: { answers: managerOnly(201), request: sold({ visits: 1, reason }) },
  refundPass: { answers: managerOnly(), request: sold({ amount: 3000, reason }) },
  restorePass: {
    answers: managerOnly(),
    async request(scene) {
      const { id: passId } = await scene.manager.refundPass(await sold({ amount: 3000, reason })(scene));
      return { passId, reason };
    },
  },
  listPassChoices: {
    answers: staffOnly(),
    request: (scene) => sold()(scene).then(() => ({ bookingId: scene.booking.id })),
  },
  payByPass: { answers: staffOnly(), request: (scene) => sold({ bookingId: scene.booking.id })(scene) },
  listMyPasses: { answers: anySignIn(), request: (scene) => sold()(scene).then(() => ({})) },
};
