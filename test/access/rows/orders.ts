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

export const rows: AccessRows = {
  placeOrder: {
    answers: thatClient(201),
    request: async (scene) => ({ ...(await onSale(scene)), clientId: scene.client.clientId }),
  },
  submitReceipt: { answers: thatClient(202), request: ordered },
  listOrders: {
    answers: anyClient(),
    request: async (scene) => scene.client.submitReceipt(await ordered(scene)).then(() => ({})),
  },
};
