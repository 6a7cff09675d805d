import type { ClientCard } from "@studiolo/contract/clients/card";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { CountStrip } from "../attendance/CountStrip";
import { phoneText } from "../cards/phoneText";
import { Card } from "../components/Card";
import { Icon, type IconName } from "../components/Icon";
import { Row } from "../components/layout";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { EditClientSheet } from "./ClientFormSheets";

function Detail({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="snug">
      <Icon name={icon} size={16} ink="faint" />
      <Text selectable>{text}</Text>
    </Row>
  );
}

export function ContactCard({ card }: { card: ClientCard }): ReactNode {
  const { role } = useStudio();
  const [isEditing, setIsEditing] = useState(false);
  const edit = { label: "Edit", spoken: "Edit card", onPress: () => setIsEditing(true) };
  return (
    <Card title="Details" link={role === "manager" ? edit : undefined}>
      <Detail icon="phone" text={card.phone ? phoneText(card.phone) : "No phone"} />
      <Detail icon="mail" text={card.email} />
      <Detail icon="smartphone" text={card.isLinked ? "Linked to an account" : "No account yet"} />
      <Detail icon="file-text" text={card.note} />
      <CountStrip
        counts={[
          { label: role === "manager" ? "Visits" : "Visits with you", value: card.visits },
          { label: "No-shows", value: card.noShows },
          { label: "Last visit", value: card.lastVisit ? dateText(card.lastVisit) : "None yet" },
        ]}
      />
      {isEditing && <EditClientSheet card={card} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
