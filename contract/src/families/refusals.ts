import { refusalRule } from "../refusalRule";

export const familiesRefusals = {
  family_name_taken: refusalRule<{ name: string }>(
    409,
    ({ name }) => `${name} is already in your family.`,
    "name",
  ),
  family_too_large: refusalRule<{ limit: number }>(
    409,
    ({ limit }) => `A family has at most ${limit} people.`,
  ),
  family_needs_email: refusalRule<{ name: string }>(
    409,
    ({ name }) => `A family shares one sign-in. Add an e-mail to the card of ${name}, or invite them, first.`,
  ),
  family_other_holder: refusalRule<{ name: string }>(
    409,
    ({ name }) => `Another account holds the card of ${name}. Unlink it first.`,
  ),
  family_other_email: refusalRule<{ name: string }>(
    409,
    ({ name }) => `The card of ${name} has another e-mail. Remove that first.`,
  ),
};
