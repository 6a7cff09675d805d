export const inboxRefusals = {};
