import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { ScreenToast } from '../overlays/Toast';
import { Scroller } from './Scroller';
import { ScreenHeader } from './AppHeader';

type ScreenProps = { title: string; action?: ReactNode; children: ReactNode };

/** A pushed screen: its header, then a `ScrollBody` or a `List`, clear of the keyboard and the home bar. */
export function Screen({ title, action, children }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <ScreenHeader title={title} action={action} />
      <AboveKeyboard>
        {children}
        <ScreenToast />
      </AboveKeyboard>
    </View>
  );
}

/** Android draws edge to edge, so on both platforms the keyboard covers whatever does not move. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <Scroller style={styles.fill} contentStyle={styles.content}>
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: SPACE.md, paddingBottom: SPACE.xl },
});
