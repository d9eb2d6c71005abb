import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ACTIVE, isInactiveOn, plannedInactivity } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useAction } from '@/hooks/forms/useAction';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { useSaveInactivity } from '@/hooks/profiles/useSaveProfile';
import type { InstallerProfile } from '@/types/installer';

type InactivityNoticeProps = { profile: InstallerProfile; onChangeDates(): void };

/** Reminds an installer of time away, under way or ahead, and ends it in one tap. */
export function InactivityNotice({ profile, onChangeDates }: InactivityNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = wallClock(useNow()).day;
  const save = useAction(useSaveInactivity(profile));
  const range = plannedInactivity(profile, today);
  if (!range) return null;

  const isAway = isInactiveOn(range, today);
  const [from, until] = [format.date(range.inactiveFrom), format.date(range.inactiveUntil)];
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      title={
        isAway
          ? t('availability.inactive', { date: until })
          : t('profile.inactivity.planned', { from, until })
      }
      message={t('profile.inactivity.explanation')}
    >
      <Row wrap>
        <Button grow small variant="outline" label={t('profile.inactivity.change')} onPress={onChangeDates} />
        <Button
          grow
          small
          label={t(isAway ? 'profile.inactivity.endNow' : 'profile.inactivity.callOff')}
          busy={save.isRunning}
          onPress={() => save.run(ACTIVE)}
        />
      </Row>
    </Notice>
  );
}
