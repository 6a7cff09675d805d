import { useWindowDimensions } from "react-native";

export interface Layout {
  isPhone: boolean;
  hasSidebar: boolean;
  gutter: number;
  contentWidth: number;
}

export const tabBarHeight = 70;

const phone: Layout = { isPhone: true, hasSidebar: false, gutter: 16, contentWidth: 768 };
const tablet: Layout = { isPhone: false, hasSidebar: false, gutter: 20, contentWidth: 960 };
const desk: Layout = { isPhone: false, hasSidebar: true, gutter: 24, contentWidth: 1200 };

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= 1024) return desk;
  return width >= 768 ? tablet : phone;
}
