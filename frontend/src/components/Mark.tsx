import { mark } from "@studiolo/contract/mark";
import type { ReactNode } from "react";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { palette } from "../theme";
import { Row } from "./layout";
import { Text } from "./Text";

/** Studiolo's mark and name. */
export function Mark({ onNavy }: { onNavy?: boolean }): ReactNode {
  return (
    <Row gap="snug">
      <Svg width={40} height={40} viewBox={`0 0 ${mark.size} ${mark.size}`} aria-hidden>
        <Rect
          width={mark.size}
          height={mark.size}
          rx={13}
          fill={onNavy ? palette.navyRaised : palette.navy}
        />
        <Path
          d={mark.arch}
          stroke={palette.white}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          fill="none"
        />
        <Circle {...mark.lamp} fill={palette.cyan} />
      </Svg>
      <Text kind="title" ink={onNavy ? "white" : "navy"}>
        Studiolo
      </Text>
    </Row>
  );
}
