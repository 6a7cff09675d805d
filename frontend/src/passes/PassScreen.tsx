import { moneyText } from "@studiolo/contract/currency";
import { passesRoutes } from "@studiolo/contract/passes/routes";
import type { PassDetail } from "@studiolo/contract/passes/shapes";
import { dateText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { Banner } from "../components/Banner";
import { Card } from "../components/Card";
import { CopyAge } from "../components/CopyAge";
import { Fact } from "../components/Fact";
import { Column, SideBySide } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { TakePaymentSheet } from "../money/TakePaymentSheet";
import { goTo, useParams } from "../navigation/goTo";
import { useStudio } from "../store/hooks";
import { usePass } from "./api";
import { coverageText } from "./labels";
import { PassActions } from "./PassActions";
import { PassFace } from "./PassFace";
import { PassLedger } from "./PassLedger";

function PassRecord({ pass, isManaged }: { pass: PassDetail; isManaged: boolean }): ReactNode {
  const { words } = useStudio();
  const [isPaying, setIsPaying] = useState(false);
  const { clientId, studio } = pass;
  const money = (amount: number): string => moneyText(amount, studio.currency);
  const takePayment = { label: "Take payment", onPress: () => setIsPaying(true) };
  const openCard = { label: `${words.Client} card`, onPress: () => goTo("ClientCard", { clientId }) };
  return (
    <SideBySide>
      <Column gap="base">
        <PassFace pass={pass} caption={isManaged ? pass.clientName : `${studio.name} · ${pass.clientName}`} />
        {pass.due > 0 && (
          <Banner
            tone="caution"
            text={`${money(pass.due)} is still due.`}
            action={isManaged ? takePayment : undefined}
          />
        )}
        {isManaged && <PassActions pass={pass} />}
        {isPaying && (
          <TakePaymentSheet clientId={clientId} passId={pass.id} onClose={() => setIsPaying(false)} />
        )}
      </Column>
      <Column gap="base">
        <Card title="Terms" link={isManaged ? openCard : undefined}>
          <Fact label="First day" value={dateText(pass.startsOn)} />
          <Fact label="Last day" value={dateText(pass.expiresAt)} />
          <Fact label="Good for" value={coverageText(pass.serviceNames)} />
          {pass.typeId !== null && <Fact label="Price" value={money(pass.price)} />}
          {pass.paid !== pass.price && (
            <Fact label={pass.due > 0 ? "Paid so far" : "Paid, less refunds"} value={money(pass.paid)} />
          )}
        </Card>
        <PassLedger pass={pass} />
      </Column>
    </SideBySide>
  );
}

export function PassScreen(): ReactNode {
  const { role, studio } = useStudio();
  const { passId, studioId = studio.id } = useParams<"PassDetail">();
  const reading = usePass({ passId, studioId });
  const isManaged = role === "manager" && studioId === studio.id;
  return (
    <Page area={isManaged ? "Passes" : "My passes"} title="Pass details" onRefresh={reading.refetch}>
      <CopyAge route={passesRoutes.getPass} request={{ passId, studioId }} />
      <Loaded reading={reading}>{(pass) => <PassRecord pass={pass} isManaged={isManaged} />}</Loaded>
    </Page>
  );
}
