import type { NamedCard } from "@studiolo/contract/families/routes";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Row } from "../components/layout";
import { Text } from "../components/Text";
import { useStudio } from "../store/hooks";
import { useUpdateFamilyMember } from "./api";

/** A card in another name reached the account by its e-mail, so it may be a child's. */
export function IsThisYou({ card }: { card: NamedCard }): ReactNode {
  const { studio } = useStudio();
  const updateMember = useUpdateFamilyMember();
  return (
    <Card title="Is this you?">
      <Text>
        {studio.name} has <Text kind="strong">{card.name}</Text> on record for your account.
      </Text>
      <Row wrap>
        <Button
          label="Yes, it's me"
          grow
          small
          onPress={() => updateMember({ clientId: card.id, relation: "own" })}
        />
        <Button
          label="No, it's my child"
          kind="secondary"
          grow
          small
          onPress={() => updateMember({ clientId: card.id, relation: "family" })}
        />
      </Row>
    </Card>
  );
}
