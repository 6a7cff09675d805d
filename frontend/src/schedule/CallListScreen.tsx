import type { Call } from "@studiolo/contract/schedule/routes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CallButton } from "../cards/CallButton";
import { phoneText } from "../cards/phoneText";
import { Avatar } from "../components/Avatar";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { Column } from "../components/layout";
import { ListRow } from "../components/ListRow";
import { showToast } from "../components/overlays/overlayState";
import { Page } from "../components/Page";
import { PagedList } from "../components/PagedList";
import { Text } from "../components/Text";
import { space } from "../theme";
import { useCalls, useFinishCall } from "./api";

function CallRow({ call: { id, name, phone, news } }: { call: Call }): ReactNode {
  const finishCall = useFinishCall();

  async function markAsTold(): Promise<void> {
    await finishCall({ clientId: id });
    showToast(`${name} is off the list`);
  }

  return (
    <Column gap="tight" style={styles.call}>
      <ListRow
        title={name}
        detail={phone ? phoneText(phone) : "No phone number on the card"}
        leading={<Avatar name={name} />}
        action={<CallButton name={name} phone={phone} worded />}
      />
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
        onPress={markAsTold}
      />
    </Column>
  );
}

export function CallListScreen(): ReactNode {
  const calls = useCalls({});
  return (
    <Page
      area="Schedule"
      title="People to call"
      lead="Whoever no message can reach stays here until they are told, or the date has passed."
      narrow
      fixed
    >
      <PagedList
        pages={calls}
        keyOf={({ id }) => id}
        row={(call) => <CallRow key={call.id} call={call} />}
        blank={<Blank icon="check-circle" title="Nobody left to call" />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  call: { paddingBottom: space.base },
});
