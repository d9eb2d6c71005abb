import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MAX_COUNTED } from '@/constants/moderation';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useModerationTotals } from '@/hooks/moderation/useModeration';
import { themedStyles } from '@/hooks/ui/useTheme';

const TILES = ['waiting', 'hiddenProfiles', 'hiddenReviews', 'suspended'] as const;
/** Narrower than this, the tiles stand two by two. */
const ONE_ROW_WIDTH = 375;

function written(count: number): string {
  return count === MAX_COUNTED ? `${MAX_COUNTED - 1}+` : String(count);
}

/** Only those that have something to count. */
export function CountTiles(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const flexBasis = width / fontScale < ONE_ROW_WIDTH ? '45%' : '20%';
  const { data } = useModerationTotals();
  const counted = TILES.filter((name) => data?.[name]);
  if (!data || counted.length === 0) return null;
  return (
    <Row wrap>
      {counted.map((name) => (
        <View key={name} accessible testID={`count-${name}`} style={[styles.tile, { flexBasis }]}>
          <Text variant="detailTitle" color={name === 'waiting' ? 'danger' : 'heading'}>
            {written(data[name])}
          </Text>
          <Text variant="pill" color="onQuiet" centred maxFontSizeMultiplier={1.8}>
            {t(`moderation.counts.${name}`, { count: data[name] })}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
