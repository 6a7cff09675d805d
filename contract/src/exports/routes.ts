export const exportsRoutes = {};
