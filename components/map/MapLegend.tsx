import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { WORKING_SIGN } from './useSpots';

/** Lies over a map of installers, clear of its zoom buttons. */
export function MapLegend({ centreLabel }: { centreLabel: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={styles.legend}>
      <Row gap="xs" style={styles.entry}>
        <View style={[styles.disc, styles.centre]} />
        <Text variant="pill" maxFontSizeMultiplier={1.3}>
          {centreLabel}
        </Text>
      </Row>
      <Row gap="xs" style={styles.entry}>
        <View aria-hidden style={[styles.disc, styles.working]}>
          <Text variant="pill" color="onPrimary" centred maxFontSizeMultiplier={1}>
            {WORKING_SIGN}
          </Text>
        </View>
        <Text variant="pill" maxFontSizeMultiplier={1.3}>
          {t('availability.workingNow')}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  legend: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    right: TOUCH_TARGET + SPACE.xl,
    pointerEvents: 'none',
  },
  entry: {
    padding: SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
    boxShadow: SHADOW,
  },
  disc: { width: 16, height: 16, borderRadius: RADIUS.round },
  centre: { backgroundColor: colors.here },
  working: { backgroundColor: colors.working },
}));
