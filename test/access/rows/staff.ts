import { uniqueEmail } from "../../support/driver";
import { anySignIn, managerOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  listStaff: { answers: anySignIn() },
  inviteStaff: {
    answers: managerOnly(201),
    request: () => ({ email: uniqueEmail(), name: "Ida Berg", role: "trainer" }),
  },
};
