import type { ClientCard } from "@studiolo/contract/clients/card";
import type { ReactNode } from "react";
import { useClientCard } from "../cards/api";
import { startCall } from "../cards/CallButton";
import { Banner } from "../components/Banner";
import { Deferred } from "../components/Deferred";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { useLayout } from "../components/useLayout";
import { FamilySection } from "../families/FamilySection";
import { BalanceSection } from "../money/BalanceSection";
import { useParams } from "../navigation/goTo";
import { PassesSection } from "../passes/PassesSection";
import { useStudio } from "../store/hooks";
import { useUpdateClient } from "./api";
import { CardHistory } from "./CardHistory";
import { ContactCard } from "./ContactCard";
import { ManageCard } from "./ManageCard";

function CardSections({ card }: { card: ClientCard }): ReactNode {
  const isManager = useStudio().role === "manager";
  const { isPhone } = useLayout();
  const updateClient = useUpdateClient();
  const clientId = card.id;
  const restore = { label: "Restore", onPress: () => updateClient({ clientId, archived: false }) };
  return (
    <>
      {card.archived && (
        <Banner
          tone="caution"
          icon="archive"
          text="This card is archived."
          action={isManager ? restore : undefined}
        />
      )}
      <SideBySide>
        <Column gap="base">
          <ContactCard card={card} />
          <BalanceSection clientId={clientId} debtLines={card.debtLines} refundLines={card.refundLines} />
          <PassesSection clientId={clientId} clientName={card.name} passes={card.passes} />
        </Column>
        <Deferred isInView={!isPhone}>
          <Column gap="base">
            <CardHistory card={card} />
            <FamilySection clientId={clientId} />
            {isManager && <ManageCard card={card} />}
          </Column>
        </Deferred>
      </SideBySide>
    </>
  );
}

export function ClientCardScreen(): ReactNode {
  const { clientId } = useParams<"ClientCard">();
  const { words } = useStudio();
  const reading = useClientCard({ clientId });
  const { name = "Card", phone } = reading.data ?? {};
  return (
    <Page
      area={words.Client}
      title={name}
      action={
        phone
          ? { label: "Call", spoken: `Call ${name}`, icon: "phone", onPress: () => startCall(phone) }
          : undefined
      }
      onRefresh={reading.refetch}
    >
      <Loaded reading={reading}>{(card) => <CardSections key={card.id} card={card} />}</Loaded>
    </Page>
  );
}
