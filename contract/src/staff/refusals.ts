import { refusalRule } from "../refusalRule";

export const staffRefusals = {
  already_staff: refusalRule(409, "Someone with this e-mail is already on the team.", "email"),
};
