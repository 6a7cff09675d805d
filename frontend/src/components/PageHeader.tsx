import { createContext, memo, useContext, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { goBack } from "../navigation/goTo";
import { Button, type ButtonProps } from "./Button";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";
import { Text } from "./Text";
import { useLayout } from "./useLayout";

/** A top-level page has nowhere to go back to. */
export const IsTopLevel = createContext(false);

const backWidth = 56;
const letterWidth = 13;
const fewestLetters = 9;
const longTitle = 32;

export interface PageHeaderProps {
  /** The small capitals above the title. */
  area: string;
  title: string;
  /** At most one sentence. */
  lead?: string;
  /** The main action, at the right. */
  action?: ButtonProps;
}

/** A long name is set one size smaller. */
export function titleKind(title: string, isNarrow: boolean): "display" | "title" | "heading" {
  if (title.length > longTitle) return isNarrow ? "heading" : "title";
  return isNarrow ? "title" : "display";
}

const Titles = memo(function Titles({ area, title }: Pick<PageHeaderProps, "area" | "title">): ReactNode {
  const { isPhone } = useLayout();
  const isTopLevel = useContext(IsTopLevel);
  // The action drops to a line of its own before a word of the title would break.
  const letters = Math.max(fewestLetters, ...title.split(" ").map((word) => word.length));
  const flexBasis = letters * letterWidth + (isTopLevel ? 0 : backWidth);
  return (
    <Row gap="snug" style={[styles.titles, { flexBasis }]}>
      {!isTopLevel && <IconButton icon="arrow-left" spoken="Back" onPress={goBack} />}
      <Column grow gap="none">
        <Text kind="caps" ink="action">
          {area}
        </Text>
        <Text kind={titleKind(title, isPhone)} ink="navy" level={1}>
          {title}
        </Text>
      </Column>
    </Row>
  );
});

export function PageHeader({ area, title, lead, action }: PageHeaderProps): ReactNode {
  const { isPhone } = useLayout();
  return (
    <Column gap="tight">
      <Row gap="snug" wrap>
        <Titles area={area} title={title} />
        {action && <Button small={isPhone} grow {...action} />}
      </Row>
      {lead !== undefined && <Text ink="second">{lead}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The titles take all the spare room, so the action grows only on a line of its own.
  titles: { flexGrow: 1000, flexShrink: 1 },
});
