export const noticesRefusals = {};
