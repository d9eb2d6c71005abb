import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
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

type RevealedProps = {
  /** Each new value, other than null, is a moment to scroll. */
  cue: number | string | null;
  /** Whether this is the part to scroll to at that moment. */
  when?: boolean;
  children: ReactNode;
};

type Part = Pick<View, 'measureLayout'>;
type Scrolling = { reveal(part: Part): void; noteFocus(field: Part | null): void };

/** Enough for a field's hint and the button under it. */
const ROOM_UNDER_FIELD = 112;

export const ScrollingContext = createContext<Scrolling | null>(null);

export function Scroller({ style, contentStyle, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Part>(null);
  const offset = useRef(0);

  const [scrolling] = useState<Scrolling>(() => ({
    reveal: (part) =>
      content.current &&
      part.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: top - SPACE.md, animated: false }),
      ),
    noteFocus: (field) => void (focused.current = field),
  }));

  // The keyboard shows here as a change of height.
  const keepFieldInView = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_, top, __, height) => {
      const y = Math.min(top, top + height + ROOM_UNDER_FIELD - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={style}
      onLayout={keepFieldInView}
      onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={[styles.stack, contentStyle]}>
        <ScrollingContext value={scrolling}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

/** A part of a long form that the `Scroller` around it brings into view. */
export function Revealed({ cue, when = true, children }: RevealedProps): ReactElement {
  const scrolling = use(ScrollingContext);
  const part = useRef<View>(null);
  const onCue = useEffectEvent(() => when && part.current && scrolling?.reveal(part.current));
  useEffect(() => {
    if (cue !== null) onCue();
  }, [cue]);

  return (
    <View ref={part} collapsable={false} style={styles.stack}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md } });
