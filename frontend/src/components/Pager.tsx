import type { ReactNode } from "react";
import { IconButton } from "./IconButton";
import { Row } from "./layout";
import { Text } from "./Text";

interface PagerProps {
  title: string;
  /** What one step is, for screen readers: "week". */
  unit: string;
  onStep(steps: -1 | 1): void;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A period's name between its previous and next buttons. */
export function Pager({ title, unit, onStep, isFirst, isLast }: PagerProps): ReactNode {
  return (
    <Row spread>
      <IconButton
        icon="chevron-left"
        spoken={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Text kind="heading" level={2} align="center">
        {title}
      </Text>
      <IconButton icon="chevron-right" spoken={`Next ${unit}`} disabled={isLast} onPress={() => onStep(1)} />
    </Row>
  );
}
