import type { TeamMember } from "@studiolo/contract/team/routes";
import { dayOf } from "@studiolo/contract/time";
import { countText, dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Blank } from "../components/Blank";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { goTo, useParams } from "../navigation/goTo";
import { useTeam } from "../staff/api";
import { CoverBanner } from "../staff/CoverBanner";
import { useStudio } from "../store/hooks";
import { seatName } from "../studios/labels";
import { useResendInvitation } from "./api";
import { EditMemberSheet } from "./EditMemberSheet";
import { InviteSheet } from "./InviteSheet";
import { SeatActions } from "./SeatActions";

function NotJoinedYet({ member }: { member: TeamMember }): ReactNode {
  const resendInvitation = useResendInvitation();

  async function resend(): Promise<void> {
    await resendInvitation({ staffId: member.id });
    showToast(`Invitation sent to ${member.email}`);
  }

  return (
    <Banner
      icon="mail"
      text="Invited, but not signed in yet."
      action={{ label: "Send again", onPress: resend }}
    />
  );
}

function MemberLinks({ member }: { member: TeamMember }): ReactNode {
  const { words } = useStudio();
  const { id: staffId, removedAt, upcomingSessions } = member;
  return (
    <Card>
      <RowList>
        {!removedAt && (
          <ListRow
            icon="calendar"
            title="Schedule"
            detail={`${countText(upcomingSessions, words.session, words.sessions)} ahead`}
            onPress={() => goTo("Schedule", { trainerId: staffId })}
          />
        )}
        {!removedAt && (
          <ListRow
            icon="clock"
            title="Working hours"
            detail="With breaks and time off"
            onPress={() => goTo("WorkingHours", { staffId })}
          />
        )}
        <ListRow
          icon="briefcase"
          title="Pay"
          detail="Rate, statement and payouts"
          onPress={() => goTo("PayStatement", { staffId })}
        />
      </RowList>
    </Card>
  );
}

function MemberRecord({ member }: { member: TeamMember }): ReactNode {
  const { studio } = useStudio();
  const { removedAt } = member;
  return (
    <>
      {removedAt && <CoverBanner count={member.upcomingSessions} filter={{ staffId: member.id }} />}
      {!removedAt && !member.hasJoined && <NotJoinedYet member={member} />}
      <Card>
        <Fact label="Role" value={seatName({ ...member, studio })} />
        <Fact label="E-mail" value={member.email} />
        {removedAt && <Fact label="Removed on" value={dateText(dayOf(removedAt, studio.timeZone))} />}
      </Card>
      <MemberLinks member={member} />
      {!removedAt && !member.isOwner && <SeatActions member={member} />}
    </>
  );
}

export function TeamMemberScreen(): ReactNode {
  const { staffId } = useParams<"TeamMember">();
  const team = useTeam({});
  const member = team.data?.items.find(({ id }) => id === staffId);
  const [sheet, setSheet] = useState<"edit" | "invite">();
  const close = (): void => setSheet(undefined);
  const action = member?.removedAt
    ? ({ label: "Invite again", icon: "user-plus", onPress: () => setSheet("invite") } as const)
    : ({ label: "Edit", icon: "edit-2", onPress: () => setSheet("edit") } as const);

  return (
    <Page area="Team" title={member?.name ?? "Team member"} action={member && action} narrow>
      <Loaded reading={team}>
        {() => (member ? <MemberRecord member={member} /> : <Blank icon="user-x" title="Not on this team" />)}
      </Loaded>
      {member && sheet === "edit" && <EditMemberSheet member={member} onClose={close} />}
      {member && sheet === "invite" && <InviteSheet returning={member} onClose={close} />}
    </Page>
  );
}
