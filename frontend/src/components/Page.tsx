import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tabNames, type ScreenName } from "../navigation/screenEntry";
import { palette, space } from "../theme";
import { afterPaint } from "./afterPaint";
import { Deferred } from "./Deferred";
import { PageFooter } from "./PageFooter";
import { PageHeader, type PageHeaderProps } from "./PageHeader";
import { RevealingScrollView } from "./RevealingScrollView";
import { useAction } from "./useAction";
import { useLayout } from "./useLayout";

const narrowWidth = 720;

interface PageProps extends PageHeaderProps {
  children: ReactNode;
  /** Stays in view under the content: a form's button, a reply box. */
  footer?: ReactNode;
  /** For forms and single records, which read badly at full width. */
  narrow?: boolean;
  /** The content scrolls by itself, as a virtualised list does, and gets the remaining height. */
  fixed?: boolean;
  /** Pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** Its header is drawn first, so that the tap that opens it shows at once. */
export function Page({ children, footer, narrow, fixed, onRefresh, ...header }: PageProps): ReactNode {
  const { gutter, contentWidth, hasSidebar } = useLayout();
  const navigation = useNavigation();
  const refresh = useAction(onRefresh);
  const hasTabBar = tabNames.includes(useRoute().name as ScreenName) && !hasSidebar;
  const { bottom } = useSafeAreaInsets();
  const frame = [styles.frame, { maxWidth: narrow ? narrowWidth : contentWidth, paddingHorizontal: gutter }];

  // It only names a browser's tab, and redraws the navigators.
  useEffect(
    () => afterPaint(() => navigation.setOptions({ title: header.title })),
    [navigation, header.title],
  );

  const content = (
    <View style={[frame, styles.content, { paddingTop: gutter }, fixed && styles.fixed]}>
      <PageHeader {...header} />
      <Deferred>{children}</Deferred>
    </View>
  );
  return (
    <View role="main" style={[styles.page, { paddingBottom: hasTabBar ? 0 : bottom }]}>
      {fixed ? (
        content
      ) : (
        <RevealingScrollView
          refreshControl={onRefresh && <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />}
        >
          {content}
        </RevealingScrollView>
      )}
      <Deferred>
        {Boolean(footer) && (
          <PageFooter hasTabBar={hasTabBar}>
            <View style={frame}>{footer}</View>
          </PageFooter>
        )}
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  frame: { width: "100%", alignSelf: "center", gap: space.tight },
  content: { gap: space.base, paddingBottom: space.wide },
  fixed: { flex: 1, paddingBottom: 0 },
});
