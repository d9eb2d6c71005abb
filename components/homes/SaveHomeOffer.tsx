import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_HOMES } from '@/constants/homes';
import { isSameDoor } from '@/domain/homes/door';
import type { WholeRequest } from '@/domain/requests/draft';
import { useHomes } from '@/hooks/homes/useHomes';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';

/** On a request whose address is not one of the household's homes. */
export function SaveHomeOffer({ request, contact }: WholeRequest): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homes = useHomes();
  if (!homes || !contact || homes.length >= MAX_HOMES) return null;
  if (homes.some((home) => home.id === request.homeId || isSameDoor(home, { ...request, ...contact })))
    return null;
  return (
    <Card>
      <MenuRow
        icon="home"
        label={t('homes.offer.title')}
        detail={t('homes.why')}
        onPress={() => navigation.navigate('HomeEditor', { requestId: request.id })}
      />
    </Card>
  );
}
