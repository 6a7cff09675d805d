import type { TeamMember } from "@studiolo/contract/team/routes";
import { countText } from "@studiolo/contract/wording";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Row } from "../components/layout";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { useStudio } from "../store/hooks";
import { useHandOverStudio, useRemoveTeamMember } from "./api";

export function SeatActions({ member }: { member: TeamMember }): ReactNode {
  const { studio, words, isOwner, staffId: ownId } = useStudio();
  const handOverStudio = useHandOverStudio();
  const removeMember = useRemoveTeamMember();
  const { id: staffId, name, upcomingSessions } = member;
  const isSelf = staffId === ownId;
  const removeLabel = isSelf ? "Leave the team" : "Remove from the team";

  async function handOver(): Promise<void> {
    const isSure = await askFirst({
      title: `Hand ${studio.name} over to ${name}?`,
      text: "You stay a manager. Only the new owner can hand it back, or delete the studio.",
      confirmLabel: "Hand over",
      isDestructive: true,
    });
    if (!isSure) return;
    await handOverStudio({ staffId });
    showToast(`${name} now owns the studio`);
  }

  async function remove(): Promise<void> {
    const cover = ` ${countText(upcomingSessions, words.session, words.sessions)} will need cover.`;
    const isSure = await askFirst({
      title: isSelf ? `Leave ${studio.name}?` : `Remove ${name}?`,
      text: `Access ends at once. History and unpaid pay stay.${upcomingSessions > 0 ? cover : ""}`,
      confirmLabel: removeLabel,
      isDestructive: true,
    });
    if (!isSure) return;
    await removeMember({ staffId });
    showToast(isSelf ? `You have left ${studio.name}` : `${name} is no longer on the team`);
  }

  return (
    <Row wrap>
      {isOwner && member.hasJoined && (
        <Button grow kind="secondary" icon="key" label="Hand over the studio" onPress={handOver} />
      )}
      <Button grow kind="danger" icon="user-x" label={removeLabel} onPress={remove} />
    </Row>
  );
}
