import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isInactiveOn } from '@/domain/profiles/availability';
import { wallClock } from '@/utils/romanianTime';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useNow } from '@/hooks/ui/useNow';
import { installerName } from '@/domain/accounts/names';

type TargetNoticeProps = { installerId: string; onRemove(): void };

/** The installer whom the request asks for by name. */
export function TargetNotice({ installerId, onRemove }: TargetNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { day } = wallClock(useNow());
  const { data: profile } = useInstaller(installerId);
  const isAway = profile === null || (profile !== undefined && isInactiveOn(profile, day));
  return (
    <Notice
      tone={isAway ? 'warning' : 'chosen'}
      icon="user-check"
      title={
        profile
          ? t('requests.form.target', { name: installerName(profile) })
          : t('requests.form.targetUnnamed')
      }
      message={t(isAway ? 'requests.form.targetAway' : 'requests.form.targetHelp')}
    >
      <Button small variant="outline" label={t('requests.form.removeTarget')} onPress={onRemove} />
    </Notice>
  );
}
