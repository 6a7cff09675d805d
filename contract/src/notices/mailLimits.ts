/** Mail a day from one studio to addresses that nobody has proved. Invitations count towards both. */
export const dailyMailLimits = { typed: 300, invitation: 50 } as const;
export type LimitedMail = keyof typeof dailyMailLimits;
