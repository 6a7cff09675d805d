import type { PassType } from "@studiolo/contract/passes/shapes";
import { lastValidDay } from "@studiolo/contract/passes/terms";
import { rangeText } from "@studiolo/contract/wording";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../components/Banner";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Fact } from "../components/Fact";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import type { PaymentSheet } from "../device/paymentSheet";
import { useAppServices } from "../device/services";
import { WhoIsItFor } from "../families/WhoIsItFor";
import { goTo } from "../navigation/goTo";
import { usePassTypes } from "../passes/api";
import { PassTypeOptions } from "../passes/PassTypeOptions";
import { useStudio } from "../store/hooks";
import { useOrders } from "./api";
import { PurchaseOutcome } from "./PurchaseOutcome";
import { usePurchase, type Purchase } from "./usePurchase";

function NothingOnSale(): ReactNode {
  const ask = { label: "Message the studio", onPress: () => goTo("Chat") };
  return (
    <Blank
      icon="credit-card"
      title="No passes are sold online"
      text="You can buy one at the studio."
      actions={[ask]}
    />
  );
}

function PendingOrders(): ReactNode {
  const pending = useOrders({}).data?.items.filter(({ status }) => status === "pending");
  return pending?.map(({ id, name }) => (
    <Banner
      key={id}
      tone="caution"
      icon="clock"
      text={`Your payment for ${name} is still being confirmed. There is no need to pay again.`}
    />
  ));
}

function Offer({ types, buy }: { types: PassType[] } & Pick<Purchase, "buy">): ReactNode {
  const { today, money } = useStudio();
  const [chosenId, setChosenId] = useState<string>();
  const onSale = types.filter(({ price }) => price > 0);
  const type = onSale.find(({ id }) => id === chosenId) ?? onSale[0];
  if (!type) return <NothingOnSale />;
  return (
    <>
      <PendingOrders />
      <PassTypeOptions types={onSale} chosenId={type.id} onChoose={({ id }) => setChosenId(id)} />
      <Card>
        <WhoIsItFor>
          {(holder) => (
            <>
              <Fact
                label="Valid"
                value={rangeText({ from: today, to: lastValidDay(today, type.validDays) })}
              />
              <Button
                label={`Pay ${money(type.price)}`}
                icon="lock"
                onPress={() => buy({ typeId: type.id, clientId: holder.id })}
              />
            </>
          )}
        </WhoIsItFor>
      </Card>
    </>
  );
}

function Shop({ paymentSheet }: { paymentSheet: PaymentSheet }): ReactNode {
  const types = usePassTypes({});
  const purchase = usePurchase(paymentSheet);
  const { stage, buy } = purchase;
  return (
    <>
      {stage && <PurchaseOutcome {...purchase} stage={stage} />}
      {/* Only hidden, so that another try is for the same pass and person. */}
      <Column gap="base" style={stage && styles.hidden}>
        <Loaded reading={types}>{({ items }) => <Offer types={items} buy={buy} />}</Loaded>
      </Column>
      {paymentSheet.Host && <paymentSheet.Host />}
    </>
  );
}

export function BuyPassScreen(): ReactNode {
  const { studio } = useStudio();
  const { paymentSheet } = useAppServices();
  return (
    <Page area="Passes" title="Buy a pass" narrow>
      {studio.onlinePayment && paymentSheet ? (
        <Shop key={studio.id} paymentSheet={paymentSheet} />
      ) : (
        <NothingOnSale />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
