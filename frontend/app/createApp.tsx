import { GluestackUIProvider } from "@gluestack-ui/themed";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ComponentType } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { z } from "zod";

import { AppServicesContext, type AppServices } from "../src/device/services";
import { createAppStore } from "../src/store/createAppStore";
import { gluestackTheme, palette } from "../src/theme";
import { CrashGuard } from "./CrashGuard";
import { Entrance } from "./Entrance";

// The content security policy forbids the code generation that zod would otherwise try.
z.config({ jitless: true });

export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  return function Studiolo() {
    return (
      <AppServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView style={styles.fill}>
            <SafeAreaProvider>
              <GluestackUIProvider config={gluestackTheme} colorMode="light">
                <StatusBar style="dark" />
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                  <CrashGuard>
                    <Entrance />
                  </CrashGuard>
                </KeyboardAvoidingView>
              </GluestackUIProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </AppServicesContext>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: palette.page },
});
