import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import { createStyle } from "@gluestack-style/react";
import { config } from "@gluestack-ui/config";
import { DefaultTheme, type Theme } from "@react-navigation/native";
import { palette } from "@studiolo/contract/tokens";
import { Platform, type TextStyle } from "react-native";

export { corner, minTarget, palette, serviceColour, space } from "@studiolo/contract/tokens";

export const fontFiles = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

// Phones fall back to the system font for other scripts by themselves; a browser would take a serif.
const family = (name: keyof typeof fontFiles): string =>
  Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name;

export const font = {
  regular: family("Figtree_400Regular"),
  semibold: family("Figtree_600SemiBold"),
  bold: family("Figtree_700Bold"),
  heavy: family("Figtree_800ExtraBold"),
};

/**
 * A face with its weight. A browser needs the weight for the fallback font, or a Cyrillic title comes out thin,
 * and must be told not to thicken Figtree a second time.
 */
function faceOf(fontFamily: string, fontWeight: TextStyle["fontWeight"]): TextStyle {
  return { fontFamily, ...(Platform.OS === "web" && { fontWeight, fontSynthesis: "none" }) };
}

export const face = {
  regular: faceOf(font.regular, "400"),
  semibold: faceOf(font.semibold, "600"),
  bold: faceOf(font.bold, "700"),
  heavy: faceOf(font.heavy, "800"),
};

/** Text on its tint, for pills, banners and tiles. */
export const tones = {
  neutral: { ink: palette.textSecond, tint: palette.navyWash },
  action: { ink: palette.action, tint: palette.actionTint },
  good: { ink: palette.good, tint: palette.goodTint },
  caution: { ink: palette.caution, tint: palette.cautionTint },
  danger: { ink: palette.danger, tint: palette.dangerTint },
} as const;
export type Tone = keyof typeof tones;

export const gluestackTheme = {
  ...config,
  tokens: {
    ...config.tokens,
    fonts: { ...config.tokens.fonts, body: font.regular, heading: font.heavy },
    colors: {
      ...config.tokens.colors,
      primary500: palette.action,
      primary600: palette.action,
      primary700: palette.navy,
    },
  },
  // Gluestack goes through every variant of a theme at each drawing, so these hold only what the app uses.
  components: {
    ...config.components,
    Badge: createStyle({ flexDirection: "row", alignItems: "center" }),
    Card: createStyle({ borderWidth: 1 }),
    Button: createStyle({
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      ":active": { opacity: 0.7 },
      ":disabled": { opacity: 0.4 },
      _web: { ":focusVisible": { outlineWidth: 2, outlineColor: "$primary700", outlineStyle: "solid" } },
    }),
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: palette.action,
    background: palette.page,
    card: palette.white,
    text: palette.text,
    border: palette.line,
    notification: palette.danger,
  },
};
