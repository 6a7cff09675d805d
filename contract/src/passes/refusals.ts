export const passesRefusals = {};
