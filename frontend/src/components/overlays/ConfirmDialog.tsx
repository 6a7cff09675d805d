import { Box } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../../theme";
import { Button } from "../Button";
import { Row } from "../layout";
import { Text } from "../Text";
import { AppModal } from "./AppModal";
import type { Question } from "./overlayState";

type ConfirmDialogProps = Question & { answer(isYes: boolean): void };

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  keepLabel = "Not now",
  isDestructive,
  answer,
}: ConfirmDialogProps): ReactNode {
  return (
    <AppModal spoken={title} onBack={() => answer(false)}>
      <View style={styles.scrim}>
        <Box testID="confirm-dialog" style={styles.dialog}>
          <Text kind="heading" level={2}>
            {title}
          </Text>
          {text !== undefined && <Text ink="second">{text}</Text>}
          <Row wrap style={styles.buttons}>
            <Button label={keepLabel} kind="secondary" grow onPress={() => answer(false)} />
            <Button
              label={confirmLabel}
              kind={isDestructive ? "danger" : "primary"}
              grow
              onPress={() => answer(true)}
            />
          </Row>
        </Box>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.base,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    gap: space.tight,
    padding: space.loose,
    borderRadius: corner.feature,
    backgroundColor: palette.white,
  },
  buttons: { marginTop: space.snug },
});
