import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/theme';
import { TitleRow } from './TitleRow';

type ScreenProps = { title: string; action?: ReactNode; children: ReactNode };
type ScrollBodyProps = { children: ReactNode; ref?: Ref<ScrollView> };

/** A pushed screen: the title strip, then a `ScrollBody` or a `List`, clear of the keyboard and the home bar. */
export function Screen({ title, action, children }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <TitleRow title={title} action={action} />
      <AboveKeyboard>{children}</AboveKeyboard>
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

export function ScrollBody({ children, ref }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.md, paddingBottom: SPACE.xl },
});
