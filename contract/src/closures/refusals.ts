import { refusalRule } from "../refusalRule";

export const closuresRefusals = {
  closure_is_over: refusalRule(409, "These days have passed, so they cannot be opened again."),
};
