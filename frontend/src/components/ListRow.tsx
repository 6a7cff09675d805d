import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner, palette, space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Column } from "./layout";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon: an avatar, a time, a colour. */
  leading?: ReactNode;
  /** Inside the pressable part: a pill or an amount. */
  trailing?: ReactNode;
  /** Beside the pressable part: a button of its own. */
  action?: ReactNode;
  /** Under the detail line. */
  children?: ReactNode;
  onPress?(): unknown;
  spoken?: string;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  action,
  children,
  onPress,
  spoken,
  testID,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} ink="navy" />
        </View>
      )}
      <Column grow gap="none">
        <Text kind="strong">{title}</Text>
        {Boolean(detail) && <Text kind="detail">{detail}</Text>}
        {children}
      </Column>
      {trailing}
      {onPress && !action && <Icon name="chevron-right" ink="faint" />}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Tappable
          spoken={spoken ?? (detail ? `${title}, ${detail}` : title)}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

/** Its children with a line between them. */
export function RowList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View style={styles.list}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -space.hair },
  divided: { borderTopWidth: 1, borderColor: palette.line },
  row: { flexDirection: "row", alignItems: "center", gap: space.tight },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    paddingVertical: 10,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.small,
    backgroundColor: palette.navyWash,
  },
});
