export const importsRefusals = {};
