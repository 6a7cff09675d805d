export type BookingTask = "menu" | "payment" | "pass" | "sale" | "price" | "refund" | "move" | "enrol";

/** Opens the sheet for one thing that can be done with a booking. */
export type OpenTask = (bookingId: string, task: BookingTask) => void;
