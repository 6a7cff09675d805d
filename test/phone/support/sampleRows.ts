import { randomUUID } from "node:crypto";
import type { Me } from "@studiolo/contract/auth/routes";
import type { MyBooking } from "@studiolo/contract/bookings/myBooking";
import type { Role } from "@studiolo/contract/route";
import type { ListedSession } from "@studiolo/contract/schedule/shapes";
import type { Studio } from "@studiolo/contract/studios/routes";

const createdAt = "2027-02-01T08:00:00.000Z";

/** A sample studio with one class today and one on Wednesday. Tests change the rows as a studio's day would. */
export function sampleRows(role: Role) {
  const studio: Studio = {
    id: randomUUID(),
    name: "Lotus Yoga",
    field: "sport",
    timeZone: "Europe/Berlin",
    slug: "lotus-yoga",
    currency: "EUR",
    country: "DE",
    cancelHours: 12,
    autoConfirm: false,
    onlinePayment: false,
    websiteUrl: "https://studio.example/s/lotus-yoga",
    createdAt,
  };
  const trainer = { id: randomUUID(), name: "Tomas Novak", role: role === "manager" ? role : "trainer" };
  const card = {
    id: randomUUID(),
    name: "Clara Brandt",
    phone: "+4930901820",
    email: "clara@example.com",
    debt: 0,
  };
  const me: Me = {
    id: randomUUID(),
    email: "sample@example.com",
    name: role === "client" ? card.name : trainer.name,
    phone: null,
    lockEnabled: false,
    onlyStudioId: null,
    memberships: [
      { studio, role, staffId: role === "client" ? null : trainer.id, isOwner: role === "manager" },
    ],
  };
  const service = {
    id: randomUUID(),
    name: "Vinyasa",
    description: "",
    kind: "group",
    durationMin: 60,
    capacity: 10,
    price: 800,
    cleanupMin: 0,
    stepMin: 15,
    colour: 0,
    staffIds: [],
    archived: false,
  };
  const sessions = ["2027-03-01", "2027-03-03"].map((date): ListedSession => ({
    id: randomUUID(),
    serviceId: service.id,
    serviceName: service.name,
    trainerId: trainer.id,
    trainerName: trainer.name,
    date,
    start: `${date}T18:00:00.000Z`,
    durationMin: 60,
    capacity: 10,
    freePlaces: 9,
    status: "scheduled",
    seriesId: null,
    isAppointment: false,
    colour: 0,
    clientName: null,
    needsCover: false,
  }));
  const pass = {
    id: randomUUID(),
    clientId: card.id,
    clientName: card.name,
    typeId: null,
    name: "Eight visits",
    visits: 8,
    visitsLeft: 5,
    serviceIds: [],
    startsOn: "2027-02-20",
    expiresAt: "2027-03-21",
    status: "active",
    frozenFrom: null,
    frozenTo: null,
    shared: false,
    refunded: false,
    due: 0,
    studio,
  };

  const bookingIn = (session: ListedSession): MyBooking => ({
    id: randomUUID(),
    sessionId: session.id,
    clientId: card.id,
    clientName: card.name,
    status: "pending",
    passId: null,
    price: 800,
    bill: { paid: 0, due: 800, toRefund: 0, cover: null },
    isForFamily: false,
    cannotCome: false,
    visitKept: false,
    movedToId: null,
    session: { ...session, revision: 0 },
    studio,
    createdAt,
  });
  return {
    me,
    studio,
    trainer,
    card,
    service,
    sessions,
    pass,
    bookings: [bookingIn(sessions[0])],
    bookingIn,
  };
}

export type SampleRows = ReturnType<typeof sampleRows>;
