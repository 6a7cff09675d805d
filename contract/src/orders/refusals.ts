export const ordersRefusals = {};
