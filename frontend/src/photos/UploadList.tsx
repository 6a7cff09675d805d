import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { FieldProblem } from "../components/forms/FieldFrame";
import { Column, Row } from "../components/layout";
import { ProgressBar } from "../components/ProgressBar";
import { corner, palette } from "../theme";
import type { Upload, Uploads } from "./useUploads";

function UploadState({ upload, uploads }: { upload: Upload; uploads: Uploads }): ReactNode {
  const { failure, share } = upload;
  if (!failure) return <ProgressBar label="Uploading" share={share} />;
  return (
    <>
      <FieldProblem error={failure.message} />
      <Row>
        {failure.kind !== "refused" && <Button label="Retry" small onPress={() => uploads.retry(upload)} />}
        <Button label="Dismiss" kind="secondary" small onPress={() => uploads.drop(upload)} />
      </Row>
    </>
  );
}

export function UploadList({ uploads }: { uploads: Uploads }): ReactNode {
  if (uploads.items.length === 0) return null;
  return (
    <Card>
      {uploads.items.map((upload) => (
        <Row key={upload.id} gap="snug">
          {upload.picture.width > 0 && (
            <Image source={upload.picture.uri} accessibilityLabel="" style={styles.preview} />
          )}
          <Column grow gap="tight">
            <UploadState upload={upload} uploads={uploads} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: 56, height: 56, borderRadius: corner.small, backgroundColor: palette.navyWash },
});
