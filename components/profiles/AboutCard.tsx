import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { scheduleDay, slotOn } from '@/domain/profiles/availability';
import { hoursText } from '@/domain/profiles/words';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { Authorisations } from '../authorisations/Authorisations';
import { Card } from '../ui/Card';
import { Facts } from '../ui/Facts';
import { Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Pill } from '../ui/Pill';
import { PillRow } from '../ui/PillRow';

export function AboutCard({ profile }: { profile: InstallerProfile }): ReactElement {
  const { t } = useTranslation();
  const { day, weekday } = wallClock(useNow());
  const { description, cui } = profile;
  return (
    <Card title={t('profile.about')}>
      <LongText text={description} />
      <Row wrap gap="xs">
        {profile.categories.map((category) => (
          <Pill key={category} label={t(`categories.${category}.name`)} />
        ))}
      </Row>
      <PillRow
        pills={(profile.services ?? []).map((service) => ({
          tone: 'success',
          label: t(`services.names.${service}.label`),
        }))}
      />
      <Facts
        facts={[
          {
            label: t('time.today'),
            value: hoursText(
              slotOn(profile.schedule, scheduleDay({ day, weekday }, profile.worksOnHolidays)),
              t,
            ),
          },
          {
            label: t('profile.completedJobs'),
            value: profile.completedJobs > 0 ? String(profile.completedJobs) : null,
          },
          { label: t('profile.declaredCui'), value: cui },
          { label: t('profile.contactPerson'), value: profile.isCompany ? profile.displayName : null },
        ]}
      />
      <Authorisations profile={profile} />
    </Card>
  );
}
