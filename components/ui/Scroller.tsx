import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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

const RevealContext = createContext<((part: View) => void) | null>(null);

export function Scroller({ style, contentStyle, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const reveal = (part: View): void => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y: y - SPACE.md, animated: false }),
    );
  };

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" style={style}>
      <View ref={content} collapsable={false} style={[styles.stack, contentStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** A part of a long form that the `Scroller` around it brings into view. */
export function Revealed({ cue, when = true, children }: RevealedProps): ReactElement {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  const onCue = useEffectEvent(() => when && part.current && reveal?.(part.current));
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
