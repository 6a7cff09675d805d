export const requestsRefusals = {};
