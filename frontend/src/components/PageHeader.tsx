import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { goBack } from "../navigation/goTo";
import { tabNames, type ScreenName } from "../navigation/screenEntry";
import { Button, type ButtonProps } from "./Button";
import { IconButton } from "./IconButton";
import { Column, Row } from "./layout";
import { Text } from "./Text";
import { useLayout } from "./useLayout";

export interface PageHeaderProps {
  /** The small capitals above the title. */
  area: string;
  title: string;
  /** At most one sentence. */
  lead?: string;
  /** The main action, at the right. */
  action?: ButtonProps;
}

export function PageHeader({ area, title, lead, action }: PageHeaderProps): ReactNode {
  const { isPhone } = useLayout();
  const isTab = tabNames.includes(useRoute().name as ScreenName);
  return (
    <Column gap="tight">
      <Row gap="snug" wrap>
        <Row gap="snug" style={styles.titles}>
          {!isTab && <IconButton icon="arrow-left" spoken="Back" onPress={goBack} />}
          <Column grow gap="none">
            <Text kind="caps" ink="action">
              {area}
            </Text>
            <Text kind={isPhone ? "title" : "display"} level={1}>
              {title}
            </Text>
          </Column>
        </Row>
        {action && <Button small={isPhone} {...action} />}
      </Row>
      {lead !== undefined && <Text ink="second">{lead}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
