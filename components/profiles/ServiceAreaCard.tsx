import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canShowMap, PinMap } from '../map/PinMap';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { areaText } from '@/domain/profiles/words';
import { useFormat } from '@/hooks/ui/useFormat';
import type { InstallerProfile } from '@/types/installer';

export function ServiceAreaCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId, lat, lng, city, radiusKm } = profile;
  const pins = useMemo(() => [{ id: userId, lat, lng, label: city }], [userId, lat, lng, city]);
  return (
    <Card title={t('profile.area')}>
      <Text>{areaText(profile, t, format)}</Text>
      {canShowMap() && (
        <PinMap
          height={200}
          centre={profile}
          radiusKm={radiusKm}
          drawsRadius
          pins={pins}
          selectedId={userId}
        />
      )}
    </Card>
  );
}
