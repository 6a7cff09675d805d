import { staffOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  createClient: { answers: staffOnly(201), request: () => ({ name: "Walk In" }) },
};
