import { anySignIn, emailSignIn, type AccessRows } from "../answers";

export const rows: AccessRows = {
  listNotices: { answers: anySignIn() },
  savePushToken: { answers: emailSignIn(), request: () => ({ token: "device" }) },
};
