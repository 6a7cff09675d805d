import type { HeldPass } from "@studiolo/contract/passes/shapes";
import { visitsLeftText } from "@studiolo/contract/passes/wording";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Column } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { Tappable } from "../components/Tappable";
import { Text } from "../components/Text";
import { goTo } from "../navigation/goTo";
import { useMe, useMembership } from "../store/hooks";
import { useMyPasses } from "./api";
import { expiryText, isLive } from "./labels";
import { PassFace } from "./PassFace";
import { PassRows } from "./PassRows";

function openPass({ id, studio }: HeldPass): void {
  goTo("PassDetail", { passId: id, studioId: studio.id });
}

function LivePass({ pass }: { pass: HeldPass }): ReactNode {
  const isOwn = pass.clientName === useMe().name;
  const caption = isOwn ? pass.studio.name : `${pass.studio.name} · ${pass.clientName}`;
  return (
    <Tappable
      spoken={`${pass.name}, ${visitsLeftText(pass)}, ${expiryText(pass)}, ${caption}`}
      onPress={() => openPass(pass)}
    >
      <PassFace pass={pass} caption={caption} />
    </Tappable>
  );
}

function PassStack({ passes }: { passes: HeldPass[] }): ReactNode {
  const sellsOnline = useMembership()?.studio.onlinePayment;
  const ended = passes.filter((pass) => !isLive(pass));
  return (
    <Column gap="base" testID="my-passes">
      {passes.filter(isLive).map((pass) => (
        <LivePass key={pass.id} pass={pass} />
      ))}
      {passes.length === 0 && (
        <Card title="My passes">
          <Text ink="second">
            {sellsOnline ? "You have no pass yet." : "A pass that you buy at the studio appears here."}
          </Text>
        </Card>
      )}
      {ended.length > 0 && (
        <Card title="Ended passes">
          <PassRows passes={ended} shownAtFirst={1} onOpen={openPass} />
        </Card>
      )}
      {sellsOnline && (
        <Button label="Buy a pass" icon="credit-card" kind="secondary" onPress={() => goTo("BuyPass")} />
      )}
    </Column>
  );
}

/** The account's passes, in one studio or in all. */
export function MyPasses({ studioId }: { studioId?: string }): ReactNode {
  const isShown = ({ studio }: HeldPass): boolean => !studioId || studio.id === studioId;
  return (
    <Loaded reading={useMyPasses({})}>{({ items }) => <PassStack passes={items.filter(isShown)} />}</Loaded>
  );
}
