import { refusalRule } from "../refusalRule";

export const clientsRefusals = {
  card_archived: refusalRule<{ name: string }>(
    409,
    ({ name }) => `The studio has archived the card of ${name}.`,
  ),
  card_already_linked: refusalRule(409, "An account already holds this card. Unlink it first."),
  cards_held_apart: refusalRule(
    409,
    "Two different accounts hold these cards. Unlink one of them first.",
    "duplicateId",
  ),
  card_invitation_spent: refusalRule(
    409,
    "This invitation has been used or has expired. Ask the studio for a new one.",
  ),
};
