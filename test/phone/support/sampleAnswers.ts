import type { FakeAnswers } from "./fakeServer";
import type { SampleRows } from "./sampleRows";
import { found } from "@studiolo/contract/Refusal";

const nothing = () => ({ count: 0, total: 0, items: [] });
const withId = (rows, wanted) =>
  found(
    rows.find(({ id }) => id === wanted),
    "record",
  );

/** Reads and writes rows. The rules stay on the server, and are tested there. */
export function sampleAnswers(rows: SampleRows): FakeAnswers {
  const { me, card, sessions } = rows;
  const within = ({ from, to }) => sessions.filter(({ date }) => from <= date && date <= to);
  const registerOf = (session) => ({
    ...session,
    price: rows.service.price,
    waitlist: [],
    bookings: rows.bookings
      .filter(({ sessionId }) => sessionId === session.id)
      .map((booking) => ({ ...card, ...booking, note: "", isNew: false, otherDebt: 0 })),
  });
  const takings = { day: 800, week: 800, month: 800 };

  return {
    getMe: () => me,
    updateMe: (changes) => Object.assign(me, changes),
    signOut: nothing,
    sendUnlockCode: nothing,
    checkUnlockCode: nothing,

    listServices: () => ({ items: [rows.service] }),
    listStaff: () => ({ items: [rows.trainer] }),
    listSessions: (days) => ({ items: within(days) }),
    listFreeTime: () => ({ items: [], closedDays: [], timeOff: [] }),
    listRegisters: (days) => ({ items: within(days).map(registerOf) }),
    getSession: ({ sessionId }) => registerOf(withId(sessions, sessionId)),
    updateBooking: ({ bookingId, status }) => Object.assign(withId(rows.bookings, bookingId), { status }),
    markBookings: ({ marks }) => ({
      items: marks.map(({ bookingId, status }) =>
        Object.assign(withId(rows.bookings, bookingId), { status }),
      ),
    }),
    searchClients: () => ({ items: [{ ...card, archived: false, nameOnly: false }] }),
    getToday: () => ({
      date: sessions[0].date,
      sessions: [{ ...sessions[0], unmarked: 1 }],
      unconfirmed: nothing(),
      unmarked: nothing(),
      unpaid: nothing(),
      refunds: nothing(),
      ending: nothing(),
      pendingRequests: 0,
      uncoveredSessions: 0,
      peopleToCall: 0,
      setup: null,
    }),
    getRevenue: () => ({
      ...takings,
      date: sessions[0].date,
      period: "day",
      previous: takings,
      days: [{ date: sessions[0].date, amount: 800 }],
      byMethod: [{ method: "cash", amount: 800 }],
      byStaff: [],
      recent: [],
    }),

    listMyBookings: ({ when }) => ({
      items: rows.bookings.filter(({ status }) => (status === "cancelled") === (when === "past")),
    }),
    getMyBooking: ({ bookingId }) => withId(rows.bookings, bookingId),
    bookSession({ sessionId }) {
      rows.bookings.push(rows.bookingIn(withId(sessions, sessionId)));
      return rows.bookings.at(-1);
    },
    listMyPasses: () => ({ items: [rows.pass] }),
    listFamily: () => ({
      items: [{ ...card, isOwn: true, isUnsure: false, archived: false, due: 0 }],
      due: 0,
    }),

    countRequests: () => ({ pending: 0 }),
    getNoticeSwitches: () => ({ off: [] }),
  };
}
