import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACE } from '@/constants/theme';

type ScrollerProps = {
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

type Part = Pick<View, 'measureLayout'>;

type Scrolling = {
  /** Of several parts that ask at once, the first is shown. */
  reveal(part: Part): void;
  noteFocus(field: Part | null): void;
};

/** Enough for a field's hint and the button under it. */
const ROOM_UNDER_FIELD = 112;

export const ScrollingContext = createContext<Scrolling | null>(null);

export function Scroller({ style, contentStyle, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Part>(null);
  const wanted = useRef<Part>(null);
  const shown = useRef({ top: 0, height: 0 });

  /** Scrolls no further than it must. Of a part that is too tall, it shows the foot. */
  const bringIntoView = (part: Part | null, roomUnder: number): void => {
    if (!content.current) return;
    part?.measureLayout(content.current, (_, top, __, height) => {
      const footInView = top + height - shown.current.height;
      const roomy = Math.min(top - SPACE.md, Math.max(shown.current.top, footInView + roomUnder));
      scroller.current?.scrollTo({ y: Math.max(roomy, footInView, 0), animated: false });
    });
  };

  const [scrolling] = useState<Scrolling>(() => ({
    reveal: (part): void => {
      wanted.current ??= part;
      requestAnimationFrame(() => {
        bringIntoView(wanted.current, SPACE.md);
        wanted.current = null;
      });
    },
    noteFocus: (field) => void (focused.current = field),
  }));

  // The keyboard shows here as a change of height.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    shown.current.height = nativeEvent.layout.height;
    bringIntoView(focused.current, ROOM_UNDER_FIELD);
  };

  return (
    <ScrollView
      ref={scroller}
      persistentScrollbar
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      style={style}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={[styles.stack, contentStyle]}>
        <ScrollingContext value={scrolling}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
