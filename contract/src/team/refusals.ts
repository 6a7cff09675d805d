export const teamRefusals = {};
