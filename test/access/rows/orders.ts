import { anyClient, thatClient, type AccessRows } from "../answers";

async function onSale({ manager }) {
  await manager.updateStudio({ onlinePayment: true });
  const type = await manager.createPassType({ name: "8 visits", visits: 8, validDays: 30, price: 4800 });
  return { typeId: type.id };
}

async function ordered(scene) {
  const order = await scene.client.placeOrder(await onSale(scene));
  return { orderId: order.id, receipt: "unknown" };
}

// Staff who act as clients are refused like any other account that does not hold the card.
const asClient = (request) => async (scene) => ({ ...(await request(scene)), as: "client" });
const onlyTheHolder = (ok) => ({ ...thatClient(ok), trainer: 404, manager: 404 });

export const rows: AccessRows = {
  placeOrder: {
    answers: onlyTheHolder(201),
    request: asClient(async (scene) => ({ ...(await onSale(scene)), clientId: scene.client.clientId })),
  },
  submitReceipt: { answers: onlyTheHolder(202), request: asClient(ordered) },
  listOrders: {
    answers: anyClient(),
    request: async (scene) => scene.client.submitReceipt(await ordered(scene)).then(() => ({})),
  },
};
