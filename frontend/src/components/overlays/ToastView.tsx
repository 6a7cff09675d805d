import { Box } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corner, palette, space } from "../../theme";
import { Icon } from "../Icon";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { tabBarHeight, useLayout } from "../useLayout";
import { hideToast, useOverlayState, type ToastMessage } from "./overlayState";

const icons = { good: "check-circle", danger: "alert-circle", neutral: "bell" } as const;

/** Above the tab bar and a page's footer. Over a sheet, its Undo could be hit in place of what lies beneath. */
function useToastPlace(): { top: number } | { bottom: number } {
  const { footHeight, hosts } = useOverlayState();
  const { top, bottom } = useSafeAreaInsets();
  if (hosts.length > 0) return { top: top + space.tight };
  return { bottom: bottom + Math.max(footHeight, tabBarHeight) + space.snug };
}

export function ToastView({ text, tone = "good", action }: ToastMessage): ReactNode {
  const place = useToastPlace();
  const { gutter } = useLayout();

  function act(): unknown {
    hideToast();
    return action?.onPress();
  }

  return (
    <View style={[styles.place, place, { left: gutter, right: gutter }]}>
      <Box
        role="alert"
        testID="toast"
        style={[styles.toast, tone === "danger" && styles.danger, !action && styles.untouchable]}
      >
        <Icon name={icons[tone]} ink="white" />
        <Text kind="label" ink="white" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Tappable spoken={action.label} onPress={act} style={styles.action}>
            <Text kind="strong" ink="white">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", alignItems: "center", pointerEvents: "box-none" },
  toast: {
    width: "100%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    gap: space.snug,
    paddingHorizontal: space.base,
    borderRadius: corner.control,
    backgroundColor: palette.navyDeep,
  },
  danger: { backgroundColor: palette.danger },
  untouchable: { pointerEvents: "none" },
  text: { flex: 1, paddingVertical: 14 },
  action: { alignItems: "center", justifyContent: "center" },
});
