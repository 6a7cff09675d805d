import { refusalRule } from "../refusalRule";

export const requestsRefusals = {
  request_already_decided: refusalRule<{ status: string }>(
    409,
    ({ status }) => `This request was already ${status}.`,
  ),
  request_changes_nothing: refusalRule(409, "Nothing was changed, so there is nothing to ask for."),
  request_start_passed: refusalRule(409, "The time that was asked for has passed since."),
  request_session_marked: refusalRule(
    409,
    (_, words) =>
      `Attendance has been marked, so this request can no longer cancel or move the ${words.session}.`,
  ),
  request_session_reassigned: refusalRule(
    409,
    (_, words) => `This ${words.session} has since gone to another ${words.trainer}.`,
  ),
};
