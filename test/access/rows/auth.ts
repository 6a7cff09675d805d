import { uniqueEmail } from "../../support/driver";
import { anyone, anySignIn, emailSignIn, type AccessRows } from "../answers";

export const rows: AccessRows = {
  sendCode: { answers: anyone(), request: () => ({ email: uniqueEmail() }) },
  verifyCode: {
    answers: anyone(),
    async request({ server }) {
      const email = uniqueEmail();
      await server.visitor.sendCode({ email });
      return { email, code: await server.codeFor(email) };
    },
  },
  signOut: { answers: anySignIn() },
  getMe: { answers: anySignIn() },
  updateMe: { answers: emailSignIn(), request: () => ({ name: "New Name" }) },
};
