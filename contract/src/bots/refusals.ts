export const botsRefusals = {};
