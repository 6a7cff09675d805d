export const siteRefusals = {};
