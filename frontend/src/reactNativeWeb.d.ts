declare module "react-native-web" {
  /** A browser's element that takes React Native's styles. */
  export function unstable_createElement(
    tag: string,
    props: object,
  ): import("react").ReactElement<{ className: string }>;

  /** Takes a browser's events and attributes too. */
  export const View: import("react").ComponentType<
    Omit<import("react").HTMLAttributes<HTMLElement>, "style"> & { style: unknown; dataSet: object }
  >;

  /** Takes CSS that phones do not have. */
  export const StyleSheet: { create<Styles extends Record<string, object>>(styles: Styles): Styles };
}
