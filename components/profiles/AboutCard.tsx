import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Column, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { slotOn } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useHoursText } from '@/hooks/profiles/useHoursText';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';

export function AboutCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const hoursText = useHoursText();
  const { weekday } = wallClock(useNow());
  const { description, city, radiusKm, authorisations, cui } = profile;
  return (
    <Card title={t('profile.about')}>
      <LongText text={description} />
      <Row wrap gap="xs">
        {profile.categories.map((category) => (
          <Pill key={category} label={t(`categories.${category}.name`)} />
        ))}
      </Row>
      <Facts
        facts={[
          { label: t('profile.area'), value: t('profile.areaValue', { city, radiusKm }) },
          { label: t('time.today'), value: hoursText(slotOn(profile.schedule, weekday)) },
          { label: t('profile.completedJobs'), value: String(profile.completedJobs) },
          { label: t('profile.declaredCui'), value: cui },
          { label: t('profile.contactPerson'), value: profile.isCompany ? profile.displayName : null },
        ]}
      />
      {authorisations.length > 0 && (
        <Column gap="sm">
          <Text variant="label" color="heading" heading={3}>
            {t('profile.editor.authorisations')}
          </Text>
          <Row wrap gap="xs">
            {authorisations.map((kind) => (
              <Pill key={kind} tone="chosen" label={t(`authorisations.${kind}.declared`)} />
            ))}
          </Row>
          <Text variant="meta">{t('profile.declaredNote')}</Text>
        </Column>
      )}
    </Card>
  );
}
