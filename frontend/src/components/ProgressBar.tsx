import { Progress, ProgressFilledTrack } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { Column } from "./layout";
import { Text } from "./Text";

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <Column gap="hair">
      <Text kind="label">{`${label} ${percent}%`}</Text>
      <Progress value={percent} size="sm" aria-label={label}>
        <ProgressFilledTrack />
      </Progress>
    </Column>
  );
}
