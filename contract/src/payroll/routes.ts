export const payrollRoutes = {};
