export const regularsRefusals = {};
