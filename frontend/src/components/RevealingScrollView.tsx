import { createContext, useCallback, useRef, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps, type View } from "react-native";
import { space } from "../theme";

/** Scrolls down until a part that has just grown is in view. */
export const Reveal = createContext<(part: View | null) => void>(() => undefined);

export function RevealingScrollView({ children, ...rest }: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = useCallback((part: View | null): void => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      part?.measureInWindow((_partX, top, _partWidth, height) => {
        const hidden = top + height + space.base - (frameTop + frameHeight);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + Math.min(hidden, top - frameTop) });
      });
    });
  }, []);

  return (
    <ScrollView
      {...rest}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
