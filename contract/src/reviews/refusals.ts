export const reviewsRefusals = {};
