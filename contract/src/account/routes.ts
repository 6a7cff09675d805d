import { z } from "zod";
import { signInCode } from "../auth/routes";
import { managers, route } from "../route";
import { done, name } from "../values";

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
  exportMyData: route({
    method: "GET",
    path: "/me/export.json",
    summary: "Everything that is stored about the account, in all studios",
    access: "account",
    output: z.string(),
    download: "application/json",
    topics: [],
  }),
  deleteAccount: route({
    method: "DELETE",
    path: "/me",
    summary: "Delete the account for good",
    access: "account",
    output: done,
    topics: [],
  }),
  deleteStudio: route({
    method: "POST",
    path: "/studios/:studioId/deletion",
    summary: "Delete the studio and all its records for good; only its owner can, by giving its name",
    access: managers,
    input: z.object({ name }),
    output: done,
    topics: [],
  }),
};
