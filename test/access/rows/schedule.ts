import { anySignIn, managerOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  listSessions: { answers: anySignIn(), request: () => ({ from: "2027-03-01", to: "2027-03-07" }) },
  createSessions: { answers: managerOnly(201), request: ({ session }) => ({ ...session, time: "10:00" }) },
};
