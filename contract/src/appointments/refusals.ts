export const appointmentsRefusals = {};
