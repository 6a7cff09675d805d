import { photoPath } from "@studiolo/contract/photos/copies";
import type { Photo } from "@studiolo/contract/photos/routes";
import { dayOf } from "@studiolo/contract/time";
import { dateText } from "@studiolo/contract/wording";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { Row } from "../components/layout";
import { askFirst, showToast } from "../components/overlays/overlayState";
import { Sheet } from "../components/overlays/Sheet";
import { Text } from "../components/Text";
import { useAppServices } from "../device/services";
import { useStudio } from "../store/hooks";
import { corner, palette } from "../theme";
import { useChooseCoverPhoto, useRemovePhoto } from "./api";

export function PhotoSheet({ photo, onClose }: { photo: Photo; onClose(): void }): ReactNode {
  const { studio } = useStudio();
  const { serverUrl } = useAppServices();
  const chooseCoverPhoto = useChooseCoverPhoto();
  const removePhoto = useRemovePhoto();

  async function makeCover(): Promise<void> {
    await chooseCoverPhoto({ photoId: photo.id });
    onClose();
    showToast("This photo now heads your website");
  }

  async function remove(): Promise<void> {
    const isSure = await askFirst({
      title: "Delete this photo?",
      text: "It leaves your website at once.",
      confirmLabel: "Delete photo",
      isDestructive: true,
    });
    if (!isSure) return;
    await removePhoto({ photoId: photo.id });
    onClose();
    showToast("Photo deleted");
  }

  return (
    <Sheet
      title="Photo"
      lead={`Added ${dateText(dayOf(photo.createdAt, studio.timeZone))}`}
      onClose={onClose}
    >
      <Image
        source={serverUrl + photoPath(photo.id, "medium")}
        accessibilityLabel="The chosen photo"
        contentFit="contain"
        style={[styles.picture, { aspectRatio: Math.max(1, photo.width / photo.height) }]}
      />
      <Text kind="detail">
        The cover heads your website and shared links. Until you choose one, it is the newest photo.
      </Text>
      <Row wrap>
        <Button
          label={photo.isCover ? "Keep as cover" : "Use as cover"}
          icon="image"
          kind="secondary"
          grow
          onPress={makeCover}
        />
        <Button label="Delete" icon="trash-2" kind="danger" grow onPress={remove} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", borderRadius: corner.card, backgroundColor: palette.navyWash },
});
