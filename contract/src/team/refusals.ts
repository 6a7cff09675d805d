import { refusalRule } from "../refusalRule";

export const teamRefusals = {
  owner_stays_manager: refusalRule(
    409,
    "The owner cannot be removed or lose the manager role. Hand the studio over first.",
    "role",
  ),
  only_owner_hands_over: refusalRule(403, "Only the owner can hand the studio over."),
  new_owner_not_joined: refusalRule<{ name: string }>(
    409,
    ({ name }) => `${name} has to sign in once before they can own the studio.`,
  ),
  no_longer_on_team: refusalRule<{ name: string }>(409, ({ name }) => `${name} is no longer on the team.`),
};
