export const conversationSources = ["chat", "website"] as const;
export const senders = ["client", "studio"] as const;

export const inboxRoutes = {};
