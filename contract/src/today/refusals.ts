export const todayRefusals = {};
