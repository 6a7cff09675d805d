export const attendanceRefusals = {};
