import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVE, weekAwayFrom } from '@/domain/profiles/availability';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';
import { serverNow } from '@/lib/server/clock';
import { wallClock } from '@/utils/romanianTime';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { InactiveRangeFields } from '../InactiveRangeFields';

export function TimeAwayFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const isAway = form.values.inactiveFrom !== null;
  return (
    <>
      <SwitchRow
        label={t('profile.inactivity.start')}
        hint={t('profile.inactivity.menuHint')}
        value={isAway}
        onChange={(goes) => form.change(goes ? weekAwayFrom(wallClock(serverNow()).day) : ACTIVE)}
      />
      {isAway && (
        <InactiveRangeFields from={form.field('inactiveFrom')} until={form.field('inactiveUntil')} />
      )}
    </>
  );
}
