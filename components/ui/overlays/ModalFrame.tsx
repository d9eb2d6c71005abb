import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Button } from '../Button';
import { Layer } from './Layer';
import { Row } from '../Layout';
import { AboveKeyboard } from '../frame/Screen';
import { Scroller } from '../frame/Scroller';
import { Text } from '../Text';

export type ModalFrameProps = {
  title: string;
  onClose(): void;
  /** A dialog in the middle of the screen, rather than a sheet at its foot. */
  dialog?: boolean;
  /** Buttons that stay in view while the content scrolls. Give each `grow`. */
  actions?: ReactNode;
  children: ReactNode;
};

export function ModalFrame({
  title,
  onClose,
  dialog,
  actions,
  children,
  toast,
  overlays,
}: ModalFrameProps & { toast?: ReactNode; overlays?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const flickDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <Layer label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <AboveKeyboard>
          <View style={[styles.stage, dialog && styles.dialogStage, { paddingTop: top + SPACE.lg }]}>
            <View
              aria-hidden
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            {toast}
            <View style={[styles.panel, dialog ? styles.dialog : { paddingBottom: bottom }]}>
              <Row style={styles.heading}>
                <GestureDetector gesture={flickDown}>
                  <View collapsable={false} style={styles.title}>
                    <Text variant="cardTitle" heading={1}>
                      {title}
                    </Text>
                  </View>
                </GestureDetector>
                <Button iconOnly variant="plain" icon="x" label={t('common.close')} onPress={onClose} />
              </Row>
              <Scroller contentStyle={styles.content}>{children}</Scroller>
              {Boolean(actions) && (
                <Row wrap style={styles.actions}>
                  {actions}
                </Row>
              )}
            </View>
          </View>
        </AboveKeyboard>
        {overlays}
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dialogStage: { justifyContent: 'center', padding: SPACE.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: 440, borderRadius: RADIUS.dialog },
  heading: { paddingTop: SPACE.xs, paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.md },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  actions: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
