export const availabilityRefusals = {};
