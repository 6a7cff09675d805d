export const appointmentsRoutes = {};
