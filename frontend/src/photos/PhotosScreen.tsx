import { useCameraPermissions } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { useContext, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { mayHaveSaved } from "../api/failure";
import { Banner } from "../components/Banner";
import { Blank } from "../components/Blank";
import { Button } from "../components/Button";
import { useAskBeforeLeaving } from "../components/forms/useAskBeforeLeaving";
import { Row } from "../components/layout";
import { Loaded } from "../components/Loaded";
import { useUnansweredSave } from "../components/overlays/askToDiscard";
import { showToast } from "../components/overlays/overlayState";
import { Privacy } from "../components/overlays/Veil";
import { Page } from "../components/Page";
import { useLayout } from "../components/useLayout";
import { usePhotoPages } from "./api";
import { CameraSheet } from "./CameraSheet";
import { PhotoGrid } from "./PhotoGrid";
import { UploadList } from "./UploadList";
import { useUploads } from "./useUploads";

/** A page cannot open a browser's settings, so there it says where they are. */
async function openCameraSettings(): Promise<void> {
  if (Platform.OS !== "web") return openSettings();
  showToast("Choose the icon beside the browser's address, and allow the camera.", { tone: "neutral" });
}

export function PhotosScreen(): ReactNode {
  const { isPhone } = useLayout();
  // A sheet stays mounted behind the lock, where the camera must be off.
  const isLocked = useContext(Privacy) === "locked";
  const photos = usePhotoPages({ limit: 24 });
  const uploads = useUploads();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<"closed" | "open" | "denied">("closed");
  useUnansweredSave(uploads.items.some(({ failure }) => failure && mayHaveSaved(failure)));
  useAskBeforeLeaving({
    isEdited: uploads.items.some(({ failure }) => failure && failure.kind !== "refused"),
    mayLeave: () => false,
  });

  async function openCamera(): Promise<void> {
    setCamera((await askForCamera()).granted ? "open" : "denied");
  }

  async function pick(): Promise<void> {
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
      });
      uploads.add(assets ?? []);
    } catch {
      showToast("This file is not a picture that can be opened. Choose another.", { tone: "danger" });
    }
  }

  return (
    <Page
      area="Online"
      title="Photos"
      lead="Each photo goes straight to your website's gallery."
      onRefresh={photos.refetch}
    >
      <Row wrap>
        <Button label="Take photo" icon="camera" grow={isPhone} onPress={openCamera} />
        <Button label="Choose pictures" icon="image" kind="secondary" grow={isPhone} onPress={pick} />
      </Row>
      {camera === "denied" && (
        <Banner
          tone="caution"
          icon="camera-off"
          text="Studiolo is not allowed to use the camera."
          action={{ label: "Open settings", onPress: openCameraSettings }}
        />
      )}
      <UploadList uploads={uploads} />
      <Loaded reading={photos}>
        {(items) =>
          items.length > 0 ? (
            <PhotoGrid photos={items} />
          ) : (
            <Blank icon="camera" title="No photos yet" text="Show your rooms, your team and your work." />
          )
        }
      </Loaded>
      {photos.hasMore && <Button label="Show older photos" kind="secondary" onPress={photos.loadMore} />}
      {camera === "open" && !isLocked && (
        <CameraSheet onTake={(picture) => uploads.add([picture])} onClose={() => setCamera("closed")} />
      )}
    </Page>
  );
}
