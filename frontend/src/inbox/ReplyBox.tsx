import { newMessage } from "@studiolo/contract/inbox/routes";
import type { ReactNode } from "react";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";
import { FieldProblem } from "../components/forms/FieldFrame";
import { TextBox } from "../components/forms/TextBox";
import { Icon } from "../components/Icon";
import { Column, Row } from "../components/layout";
import { Tappable } from "../components/Tappable";
import { useLayout } from "../components/useLayout";
import { corner, palette } from "../theme";
import type { Outbox } from "./useOutbox";

const mostLines = 5;

/** Browsers do not grow a text area by themselves, so its height is estimated from the text. */
function linesFor(text: string, lineLength: number): number {
  const lines = text.split("\n").reduce((sum, line) => sum + 1 + Math.floor(line.length / lineLength), 0);
  return Math.min(lines, mostLines);
}

export function ReplyBox({ outbox, placeholder }: { outbox: Outbox; placeholder: string }): ReactNode {
  const { isPhone, hasSidebar } = useLayout();
  const isEmpty = outbox.typed.trim() === "";
  const problem = isEmpty
    ? undefined
    : newMessage.safeParse({ text: outbox.typed }).error?.issues[0]?.message;
  const canSend = !isEmpty && !problem;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const press: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (press.key !== "Enter" || press.shiftKey || press.isComposing) return;
    event.preventDefault();
    if (canSend) outbox.send();
  }

  return (
    <>
      <FieldProblem error={problem} />
      <Row style={styles.line}>
        <Column grow>
          <TextBox
            spoken="Message"
            placeholder={placeholder}
            multiline
            numberOfLines={linesFor(outbox.typed, isPhone ? 30 : 72)}
            hasError={Boolean(problem)}
            value={outbox.typed}
            onChangeText={outbox.type}
            onKeyPress={Platform.OS === "web" && hasSidebar ? sendOnEnter : undefined}
          />
        </Column>
        <Tappable spoken="Send" disabled={!canSend} onPress={outbox.send} style={styles.send}>
          <Icon name="send" size={20} ink="white" />
        </Tappable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-end" },
  send: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.control,
    backgroundColor: palette.action,
  },
});
