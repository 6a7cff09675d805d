import { hide as hideSplash } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Blank } from "../src/components/Blank";
import { AppServicesContext, type AppServices } from "../src/device/services";
import { palette, space } from "../src/theme";

interface CrashGuardProps {
  children: ReactNode;
  /** A way out, for a screen that fails every time. */
  onLeave?(): void;
}

/** Shows the crash screen in place of children that could not be drawn, and reports why. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
  static override contextType = AppServicesContext;
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    hideSplash();
    (this.context as AppServices).crashReporter?.reportError(error);
  }

  override render(): ReactNode {
    const { children, onLeave } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <View role="alert" style={styles.screen}>
        <Blank
          icon="alert-triangle"
          title="Something went wrong"
          text="Studiolo could not show this screen. Everything that you saved is safe."
          actions={[
            { label: "Retry", icon: "refresh-cw", onPress: () => this.setState({ hasCrashed: false }) },
            ...(onLeave ? [{ label: "Go to the start", onPress: onLeave }] : []),
          ]}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", padding: space.base, backgroundColor: palette.page },
});
