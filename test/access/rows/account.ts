import { anySignIn, emailSignIn, managerOnly, type AccessRows } from "../answers";

export const rows: AccessRows = {
  sendUnlockCode: { answers: anySignIn() },
  checkUnlockCode: {
    // The code is the client's, so it opens no other account.
    answers: { ...anySignIn(), trainer: 401, manager: 401, outsider: 401 },
    async request({ server, client }) {
      await client.sendUnlockCode();
      return { code: await server.codeFor(client.email) };
    },
  },
  exportMyData: { answers: emailSignIn() },
  // Both managers own a studio.
  deleteAccount: { answers: { ...emailSignIn(), manager: 409, outsider: 409 } },
  deleteStudio: { answers: managerOnly(), request: ({ studio }) => ({ name: studio.name }) },
};
