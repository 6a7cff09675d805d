import { photoPath } from "@studiolo/contract/photos/copies";
import type { Photo } from "@studiolo/contract/photos/routes";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StatusPill } from "../components/StatusPill";
import { Tappable } from "../components/Tappable";
import { useLayout } from "../components/useLayout";
import { useAppServices } from "../device/services";
import { corner, palette, space } from "../theme";
import { PhotoSheet } from "./PhotoSheet";

export function PhotoGrid({ photos }: { photos: Photo[] }): ReactNode {
  const { serverUrl } = useAppServices();
  const { isPhone } = useLayout();
  const [opened, setOpened] = useState<Photo>();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Tappable
          key={photo.id}
          spoken={`Photo ${index + 1}${photo.isCover ? ", the cover" : ""}`}
          onPress={() => setOpened(photo)}
          style={[styles.tile, { width: isPhone ? "50%" : "25%" }]}
        >
          <Image
            source={serverUrl + photoPath(photo.id, "small")}
            accessibilityLabel={`Photo ${index + 1}`}
            style={styles.picture}
          />
          {photo.isCover && (
            <View style={styles.badge}>
              <StatusPill label="Cover" tone="action" />
            </View>
          )}
        </Tappable>
      ))}
      {opened && <PhotoSheet photo={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.hair },
  tile: { padding: space.hair },
  picture: { aspectRatio: 4 / 3, borderRadius: corner.control, backgroundColor: palette.navyWash },
  badge: { position: "absolute", top: space.snug, left: space.snug },
});
