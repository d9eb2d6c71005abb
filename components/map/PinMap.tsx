import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { settings } from '@/lib/settings';
import { MapCanvas } from './MapCanvas';
import type { MapCanvasProps } from './mapGeometry';

type PinMapProps = MapCanvasProps & {
  /** Without one, the map fills the room that it is given. */
  height?: number;
  /** Drawn over the map. */
  children?: ReactNode;
};

/** Google's map view crashes in a build that has no key. */
export function canShowMap(): boolean {
  return Platform.OS === 'web' || Boolean(Platform.select(settings.mapKeys));
}

export function PinMap({ height, children, ...canvas }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!canShowMap()) return <Notice tone="neutral" icon="map" message={t('places.mapUnavailable')} />;
  return (
    <View
      role="group"
      aria-label={t('common.map')}
      testID="map"
      style={[styles.frame, height ? { height } : styles.fill]}
    >
      <MapCanvas still={!canvas.onSelect && !canvas.onPressMap} {...canvas} />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.chipBorder },
  fill: { flex: 1, minHeight: 260 },
}));
