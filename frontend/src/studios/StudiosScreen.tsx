import type { Membership } from "@studiolo/contract/auth/routes";
import type { ReactNode } from "react";
import { ConfirmByEmail } from "../auth/ConfirmByEmail";
import { Avatar } from "../components/Avatar";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Page } from "../components/Page";
import { StatusPill } from "../components/StatusPill";
import { goTo } from "../navigation/goTo";
import { useMe, useMembership } from "../store/hooks";
import { seatName } from "./labels";
import { useSwitchTo } from "./useSwitchTo";

const keyOf = ({ studio, role }: Membership): string => `${studio.id} ${role}`;

export function StudiosScreen(): ReactNode {
  const { memberships, onlyStudioId } = useMe();
  const active = useMembership();
  const switchTo = useSwitchTo();
  const listed = !active || memberships.includes(active) ? memberships : [...memberships, active];

  return (
    <Page area="Account" title="Your studios" narrow>
      {listed.length > 0 && (
        <Card>
          <RowList>
            {listed.map((membership) => (
              <ListRow
                key={keyOf(membership)}
                title={membership.studio.name}
                detail={seatName(membership)}
                leading={<Avatar name={membership.studio.name} />}
                trailing={membership === active && <StatusPill label="Current" tone="action" />}
                onPress={() => switchTo(membership)}
              />
            ))}
          </RowList>
        </Card>
      )}
      <ConfirmByEmail />
      {onlyStudioId === null && (
        <Card>
          <RowList>
            <ListRow
              title="Find studio"
              detail="Book somewhere new"
              icon="search"
              onPress={() => goTo("FindStudio")}
            />
            <ListRow
              title="Register studio"
              detail="Run your own, with a website"
              icon="plus"
              onPress={() => goTo("RegisterStudio")}
            />
          </RowList>
        </Card>
      )}
    </Page>
  );
}
