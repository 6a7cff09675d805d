import { z } from "zod";
import { signInCode } from "../auth/routes";
import { route } from "../route";
import { done } from "../values";

export const accountRoutes = {
  sendUnlockCode: route({
    method: "POST",
    path: "/me/unlock-code",
    summary: "E-mail a code that opens the app's lock",
    access: "signedIn",
    output: done,
    topics: [],
  }),
  checkUnlockCode: route({
    method: "POST",
    path: "/me/unlock",
    summary: "Check the code that opens the app's lock",
    access: "signedIn",
    input: z.object({ code: signInCode }),
    output: done,
    topics: [],
  }),
};
