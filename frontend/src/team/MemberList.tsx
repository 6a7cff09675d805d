import type { TeamMember } from "@studiolo/contract/team/routes";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { StatusPill } from "../components/StatusPill";
import { TableHead, TableRow, type TableColumn } from "../components/Table";
import { useLayout } from "../components/useLayout";
import { goTo } from "../navigation/goTo";
import { PersonCell } from "../staff/PersonCell";
import { useStudio } from "../store/hooks";
import { seatName } from "../studios/labels";

function MemberStatus({ member }: { member: TeamMember }): ReactNode {
  if (member.removedAt) return <StatusPill label="Removed" />;
  return member.hasJoined ? (
    <StatusPill label="Active" tone="good" />
  ) : (
    <StatusPill label="Invited" tone="caution" />
  );
}

export function MemberList({ title, members }: { title: string; members: TeamMember[] }): ReactNode {
  const { studio } = useStudio();
  const { hasSidebar } = useLayout();
  const roleOf = (member: TeamMember): string => seatName({ ...member, studio });
  const columns: TableColumn<TeamMember>[] = [
    { title: "Name", share: 2.4, cell: ({ name }) => <PersonCell name={name} /> },
    { title: "E-mail", share: 2.8, cell: ({ email }) => email },
    { title: "Role", cell: roleOf },
    { title: "Status", cell: (member) => <MemberStatus member={member} /> },
    { title: "Upcoming", align: "right", cell: (member) => member.upcomingSessions },
  ];

  function row(member: TeamMember): ReactNode {
    const { id, name, hasJoined, removedAt } = member;
    const press = {
      spoken: `${name}, ${roleOf(member)}`,
      onPress: () => goTo("TeamMember", { staffId: id }),
    };
    if (hasSidebar) return <TableRow key={id} columns={columns} item={member} {...press} />;
    return (
      <ListRow
        key={id}
        title={name}
        detail={roleOf(member)}
        leading={<Avatar name={name} />}
        trailing={!hasJoined && !removedAt && <MemberStatus member={member} />}
        {...press}
      />
    );
  }

  return (
    <Card title={title}>
      {hasSidebar && <TableHead columns={columns} />}
      <RowList>{members.map(row)}</RowList>
    </Card>
  );
}
