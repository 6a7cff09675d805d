import { refusalRule } from "../refusalRule";

export const inboxRefusals = {
  enquiry_without_email: refusalRule(409, "This enquiry came with a phone number only. Call to answer it."),
};
