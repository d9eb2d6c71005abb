import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { useIsOnTop } from '@/lib/ui/overlays';
import { useOpenSheet } from '@/lib/ui/sheets';
import { Layer } from '../ui/overlays/Layer';
import { Overlays } from '../ui/overlays/Overlays';
import { Toast } from '../ui/overlays/Toast';
import { FullPhoto } from './FullPhoto';

type PhotoViewerProps = {
  photoKeys: string[];
  /** Null keeps the viewer closed. */
  shownKey: string | null;
  onShow(key: string | null): void;
};

type ControlProps = { icon: IconName; label: string; onPress(): void };

export function PhotoViewer({ shownKey, ...viewer }: PhotoViewerProps): ReactElement | null {
  return shownKey !== null && viewer.photoKeys.includes(shownKey) ? (
    <OpenViewer {...viewer} shownKey={shownKey} />
  ) : null;
}

function OpenViewer({ photoKeys, shownKey, onShow }: PhotoViewerProps & { shownKey: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const close = (): void => onShow(null);
  const id = useOpenSheet(close);

  const index = photoKeys.indexOf(shownKey);
  const position = { number: index + 1, total: photoKeys.length };
  const step = (by: number): void => onShow(photoKeys.at((index + by) % photoKeys.length) ?? null);
  return (
    <Layer label={t('photos.viewer')} onClose={close}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.top}>
          <Control icon="x" label={t('common.close')} onPress={close} />
        </Row>
        <FullPhoto key={shownKey} photoKey={shownKey} label={t('photos.position', position)} onSwipe={step} />
        {photoKeys.length > 1 && (
          <Row centred gap="xl">
            <Control icon="chevron-left" label={t('photos.previous')} onPress={() => step(-1)} />
            <Text aria-live="polite" variant="section" color="onViewer">
              {t('photos.count', position)}
            </Text>
            <Control icon="chevron-right" label={t('photos.next')} onPress={() => step(1)} />
          </Row>
        )}
        <Toast isOnTop={useIsOnTop(id)} />
        <Overlays sheetId={id} />
      </GestureHandlerRootView>
    </Layer>
  );
}

function Control({ icon, label, onPress }: ControlProps): ReactElement {
  return (
    <Touchable aria-label={label} style={useStyles().control} onPress={onPress}>
      <Icon name={icon} size={24} color="onViewer" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.viewer },
  top: { justifyContent: 'flex-end' },
  control: { padding: SPACE.lg },
}));
