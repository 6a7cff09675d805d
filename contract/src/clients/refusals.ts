import { refusalRule } from "../refusalRule";

export const clientsRefusals = {
  card_archived: refusalRule<{ name: string }>(
    409,
    ({ name }) => `The studio has archived the card of ${name}.`,
  ),
};
