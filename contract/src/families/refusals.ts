export const familiesRefusals = {};
