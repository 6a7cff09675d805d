import type { FamilyMember } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { Avatar } from "../components/Avatar";
import { Card } from "../components/Card";
import { IconButton } from "../components/IconButton";
import { ListRow } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Text } from "../components/Text";
import { useUpcomingBookings } from "../myBookings/api";
import { MyBookingList } from "../myBookings/MyBookingList";
import { useStudio } from "../store/hooks";

export function FamilyMemberCard({ member, onEdit }: { member: FamilyMember; onEdit(): void }): ReactNode {
  const { money } = useStudio();
  const { id, name, isOwn, due } = member;
  return (
    <Card testID="family-member">
      <ListRow
        title={isOwn ? `${name} (you)` : name}
        detail={due > 0 ? `${money(due)} due` : "Nothing due"}
        leading={<Avatar name={name} size={48} />}
        action={!isOwn && <IconButton icon="edit-2" spoken={`Edit ${name}`} onPress={onEdit} />}
      />
      <Loaded reading={useUpcomingBookings()}>
        {(upcoming) => {
          // The card's heading already says whose they are.
          const bookings = upcoming
            .filter((booking) => booking.clientId === id)
            .map((booking) => ({ ...booking, isForFamily: false }));
          if (bookings.length === 0) return <Text ink="second">No upcoming bookings.</Text>;
          return <MyBookingList bookings={bookings} firstRows={2} spoken={`bookings of ${name}`} />;
        }}
      </Loaded>
    </Card>
  );
}
