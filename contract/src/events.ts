export const topics = [
  "me",
  "studio",
  "services",
  "staff",
  "schedule",
  "bookings",
  "clients",
  "passes",
  "money",
  "payroll",
  "requests",
  "inbox",
  "reviews",
  "photos",
  "notices",
  "bots",
  "imports",
] as const;
export type Topic = (typeof topics)[number];

/** What the socket says after `ready`. Events carry ids only; the app fetches what it may see. */
export type StudioEvent =
  | { type: "studio.changed"; topics: readonly Topic[] }
  | { type: "membership.changed" }
  | { type: "booking.changed"; bookingId: string; sessionId: string }
  | { type: "waitlist.promoted"; bookingId: string; sessionId: string }
  | { type: "message.new"; conversationId: string; messageId: string }
  | { type: "import.progress"; share: number }
  | { type: "notice.new"; noticeId: string };

export type SocketEvent = StudioEvent & { studioId: string };
export type SocketFrame = SocketEvent | { type: "ready" } | { type: "pong" };

/** The close code for a token that is missing, wrong or revoked. */
export const socketSignedOutCode = 4401;

export function topicsOf(event: StudioEvent): readonly Topic[] {
  switch (event.type) {
    case "studio.changed":
      return event.topics;
    case "membership.changed":
      return topics;
    case "booking.changed":
    case "waitlist.promoted":
      return ["bookings", "passes", "money"];
    case "message.new":
      return ["inbox"];
    case "import.progress":
      return [];
    case "notice.new":
      return ["notices"];
  }
}
