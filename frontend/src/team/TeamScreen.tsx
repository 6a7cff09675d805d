import { useState, type ReactNode } from "react";
import { Blank } from "../components/Blank";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useTeam } from "../staff/api";
import { CoverBanner } from "../staff/CoverBanner";
import { useStudio } from "../store/hooks";
import { InviteSheet } from "./InviteSheet";
import { MemberList } from "./MemberList";

export function TeamScreen(): ReactNode {
  const { words } = useStudio();
  const team = useTeam({});
  const [isInviting, setIsInviting] = useState(false);
  const invite = { label: "Invite", icon: "user-plus", onPress: () => setIsInviting(true) } as const;

  return (
    <Page area="Studio" title="Team" action={invite} onRefresh={team.refetch}>
      <Loaded reading={team}>
        {({ items }) => {
          const former = items.filter(({ removedAt }) => removedAt);
          return (
            <>
              <CoverBanner count={former.reduce((sum, member) => sum + member.upcomingSessions, 0)} />
              <MemberList title="On the team" members={items.filter(({ removedAt }) => !removedAt)} />
              {former.length > 0 && <MemberList title="Former staff" members={former} />}
              {items.length === 1 && (
                <Blank
                  icon="user-plus"
                  title="It is just you so far"
                  text={`Invite ${words.trainers} by e-mail. You can put them on the schedule straight away.`}
                />
              )}
            </>
          );
        }}
      </Loaded>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
