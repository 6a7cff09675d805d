import type { Call } from "@studiolo/contract/schedule/routes";
import type { ReactNode } from "react";
import { CallButton } from "../cards/CallButton";
import { phoneText } from "../cards/phoneText";
import { Avatar } from "../components/Avatar";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow, RowList } from "../components/ListRow";
import { Loaded } from "../components/Loaded";
import { Page } from "../components/Page";
import { Text } from "../components/Text";
import { useCalls, useFinishCall } from "./api";

function CallCard({ call: { id, name, phone, news } }: { call: Call }): ReactNode {
  const finishCall = useFinishCall();
  return (
    <Card>
      <RowList>
        <ListRow
          title={name}
          detail={phone ? phoneText(phone) : "No phone number on the card"}
          leading={<Avatar name={name} />}
          action={<CallButton name={name} phone={phone} worded />}
        />
      </RowList>
      {news.map((text, index) => (
        <Text key={index} ink="second">
          {text}
        </Text>
      ))}
      <Button
        label="Mark as told"
        spoken={`Mark as told: ${name}`}
        icon="check"
        kind="secondary"
        small
        onPress={() => finishCall({ clientId: id })}
      />
    </Card>
  );
}

export function CallListScreen(): ReactNode {
  const calls = useCalls({});
  return (
    <Page
      area="Schedule"
      title="People to call"
      lead="Whoever no message can reach stays here until they are told."
      onRefresh={calls.refetch}
      narrow
    >
      <Loaded reading={calls}>
        {({ items }) =>
          items.length === 0 ? (
            <Blank icon="check-circle" title="Everyone has been told" />
          ) : (
            items.map((call) => <CallCard key={call.id} call={call} />)
          )
        }
      </Loaded>
    </Page>
  );
}
