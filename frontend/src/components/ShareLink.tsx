import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Platform, Share, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { palette, space } from "../theme";
import { Button } from "./Button";
import { Column, Row } from "./layout";
import { showToast } from "./overlays/overlayState";
import { Text } from "./Text";

/** An address with its QR code, and the ways to pass it on. */
export function ShareLink({ url }: { url: string }): ReactNode {
  async function copy(): Promise<void> {
    await setStringAsync(url);
    showToast("Link copied");
  }

  return (
    <Column>
      <View role="img" aria-label="QR code of the link" style={styles.code}>
        <QRCode
          value={url}
          size={184}
          quietZone={space.snug}
          color={palette.navyDeep}
          backgroundColor={palette.white}
        />
      </View>
      <Text kind="label" align="center" selectable testID="shared-link">
        {url}
      </Text>
      <Row>
        <Button label="Copy link" icon="copy" kind="secondary" grow onPress={copy} />
        {Platform.OS !== "web" && (
          <Button
            label="Share"
            icon="share"
            kind="secondary"
            grow
            onPress={() => Share.share({ message: url })}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "center" },
});
