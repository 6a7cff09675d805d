export const closuresRefusals = {};
