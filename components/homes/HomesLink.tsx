import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checksOf, isDue } from '@/domain/homes/checks';
import { useHomes } from '@/hooks/homes/useHomes';
import { useNow } from '@/hooks/ui/useNow';
import { wallClock } from '@/utils/romanianTime';
import { MenuRow } from '../ui/MenuRow';

/** The way to a household's homes. It says how much is due there. */
export function HomesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = wallClock(useNow()).day;
  const count = (useHomes() ?? [])
    .flatMap((home) => checksOf(home))
    .filter((check) => isDue(check, today)).length;
  return (
    <MenuRow
      icon="home"
      label={t('homes.title')}
      detail={count > 0 ? t('homes.dueCount', { count }) : undefined}
      onPress={() => navigation.navigate('Homes')}
    />
  );
}
