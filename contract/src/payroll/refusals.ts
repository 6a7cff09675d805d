export const payrollRefusals = {};
