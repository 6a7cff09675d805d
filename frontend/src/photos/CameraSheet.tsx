import { CameraView, type CameraType } from "expo-camera";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../components/Banner";
import { Button } from "../components/Button";
import { IconButton } from "../components/IconButton";
import { Row } from "../components/layout";
import { Sheet } from "../components/overlays/Sheet";
import { useLayout } from "../components/useLayout";
import { corner, palette } from "../theme";
import type { Picture } from "./compressPicture";

const frameWaitMs = 100;

/** In a browser the camera calls itself ready before its first frame, so an early tap waits for that. */
async function capture(camera: CameraView | null, triesLeft: number = 50): Promise<Picture | undefined> {
  try {
    return await camera?.takePictureAsync();
  } catch (error) {
    if ((error as { code?: string }).code !== "ERR_CAMERA_NOT_READY" || triesLeft === 0) return undefined;
    await new Promise((resolve) => setTimeout(resolve, frameWaitMs));
    return capture(camera, triesLeft - 1);
  }
}

export function CameraSheet({
  onTake,
  onClose,
}: {
  onTake(picture: Picture): void;
  onClose(): void;
}): ReactNode {
  const { isPhone } = useLayout();
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>("back");
  const [isReady, setIsReady] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function take(): Promise<void> {
    const picture = await capture(camera.current);
    if (!picture) return setProblem("The camera gave no picture. Try again.");
    onTake(picture);
    onClose();
  }

  return (
    <Sheet title="Camera" lead="The photo goes straight to your website." onClose={onClose}>
      <View style={[styles.finder, { aspectRatio: isPhone ? 3 / 4 : 4 / 3 }]}>
        <CameraView
          ref={camera}
          facing={facing}
          onCameraReady={() => setIsReady(true)}
          onMountError={() =>
            setProblem("The camera did not start. Close other apps that use it, and try again.")
          }
          style={StyleSheet.absoluteFill}
        />
      </View>
      {problem && <Banner tone="danger" text={problem} />}
      <Row>
        <Button label="Take and publish" icon="camera" grow disabled={!isReady} onPress={take} />
        <IconButton
          icon="refresh-cw"
          spoken="Switch camera"
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: { overflow: "hidden", borderRadius: corner.card, backgroundColor: palette.navyDeep },
});
