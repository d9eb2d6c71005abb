import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import heart from '@/assets/images/heart.png';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useHeart } from '@/hooks/favourites/useFavourites';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { haptics } from '@/lib/device/haptics';

export function HeartButton({ installerId }: { installerId: string }): ReactElement {
  const { isFavourite, toggle } = useHeart(installerId);
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const turn = (): void => {
    haptics.choice();
    toggle();
  };
  return (
    <Touchable
      aria-label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      onPress={turn}
      style={[styles.button, isFavourite && styles.chosen]}
    >
      {isFavourite ? (
        <Image source={heart} accessibilityLabel="" tintColor={colors.danger} style={styles.heart} />
      ) : (
        <Icon name="heart" color="primary" />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  chosen: { borderColor: tones.danger.fill, backgroundColor: tones.danger.fill },
  heart: { width: 22, height: 22 },
}));
