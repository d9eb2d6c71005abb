import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/categories';
import { RADIUS, SPACE, type ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { themedStyles } from '@/hooks/ui/useTheme';
import { haptics } from '@/lib/device/haptics';
import type { Category } from '@/types/category';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type TradeGridProps = {
  value: Category[];
  onChange(categories: Category[]): void;
  /** Above the results it has one word for each trade, and ends with the way to the safety card. */
  aboveResults?: boolean;
};

type TileProps = ComponentProps<typeof Touchable> & { icon: IconName; label: string; ink: ColorName };

/** The longest label's, at the usual text size. */
const TILE_WIDTH = 80;

/** Keeps two tiles to a line on the smallest phone. */
const MAX_TILE_SCALE = 1.8;

/** Every trade at once, four to a line. */
export function TradeGrid({ value, onChange, aboveResults }: TradeGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const toggle = (toggled: Category): void => {
    haptics.choice();
    onChange(CATEGORIES.filter((each) => value.includes(each) !== (each === toggled)));
  };

  return (
    <Row wrap gap="xs">
      {CATEGORIES.map((category) => (
        <Tile
          key={category}
          role="checkbox"
          aria-label={t(`categories.${category}.short`)}
          aria-checked={value.includes(category)}
          icon={CATEGORY_ICONS[category]}
          label={t(aboveResults ? `find.trades.${category}` : `categories.${category}.short`)}
          ink={value.includes(category) ? 'onSelected' : 'body'}
          style={value.includes(category) && styles.chosen}
          onPress={() => toggle(category)}
        />
      ))}
      {aboveResults && (
        <Tile
          aria-label={t('safety.link.title')}
          icon="alert-triangle"
          label={t('safety.link.short')}
          ink="danger"
          style={styles.safety}
          onPress={() => navigation.navigate('Safety')}
        />
      )}
    </Row>
  );
}

function Tile({ icon, label, ink, style, ...touchable }: TileProps): ReactElement {
  const styles = useStyles();
  const minWidth = TILE_WIDTH * Math.min(useFontScale(), MAX_TILE_SCALE);
  return (
    <Touchable {...touchable} style={[styles.tile, { minWidth }, style]}>
      <Ornament>
        <Icon name={icon} size={16} color={ink} />
      </Ornament>
      <Text variant="pill" color={ink} centred maxFontSizeMultiplier={MAX_TILE_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    minHeight: 48,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { letterSpacing: -0.3 },
  chosen: { backgroundColor: colors.selected, borderColor: colors.selected },
  safety: { backgroundColor: tones.danger.fill, borderColor: tones.danger.fill },
}));
