export const exportsRefusals = {};
