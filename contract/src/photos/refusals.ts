export const photosRefusals = {};
