import { refusalRule } from "../refusalRule";

export const accountRefusals = {
  account_owns_studio: refusalRule<{ names: string[] }>(
    409,
    ({ names }) =>
      `You own ${names.join(" and ")}. First hand ${names.length > 1 ? "each" : "it"} over in Team, or delete it.`,
  ),
  only_owner_deletes_studio: refusalRule(403, "Only the owner can delete the studio."),
  studio_name_differs: refusalRule(409, "This is not the studio’s name.", "name"),
};
