import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { onlyFor } from '@/domain/homes/fillings';
import { isInactiveOn } from '@/domain/profiles/availability';
import type { RequestDraft } from '@/domain/requests/draft';
import type { Form } from '@/hooks/forms/useForm';
import { wallClock } from '@/utils/romanianTime';
import { useInstaller } from '@/hooks/installers/useInstaller';
import { useNow } from '@/hooks/ui/useNow';
import { installerName } from '@/domain/accounts/names';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

type TargetNoticeProps = { installerId: string; form: Form<RequestDraft> };

/** The installer whom the request asks for by name. */
export function TargetNotice({ installerId, form }: TargetNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { onlyTarget = false, agreed } = form.values;
  const { day } = wallClock(useNow());
  const { data: profile } = useInstaller(installerId);
  const isAway = profile === null || (profile !== undefined && isInactiveOn(profile, day));
  const only = isAway ? 'homes.only.away' : agreed ? 'homes.agreed.help' : 'homes.only.help';
  const amongOthers = isAway ? 'requests.form.targetAway' : 'requests.form.targetHelp';

  return (
    <Notice
      tone={isAway ? 'warning' : 'chosen'}
      icon="user-check"
      title={
        profile
          ? t('requests.form.target', { name: installerName(profile) })
          : t('requests.form.targetUnnamed')
      }
      message={t(onlyTarget ? only : amongOthers)}
    >
      {(isAway || !agreed) && (
        <Row wrap>
          {!isAway && (
            <Chip
              icon={onlyTarget ? 'check-square' : 'square'}
              label={t('homes.only.choice')}
              selected={onlyTarget}
              onPress={() => form.change({ onlyTarget: !onlyTarget })}
            />
          )}
          {(isAway || !onlyTarget) && (
            <Button
              small
              grow
              variant="outline"
              label={t('requests.form.removeTarget')}
              onPress={() => form.change({ ...onlyFor(null), agreed: null })}
            />
          )}
        </Row>
      )}
    </Notice>
  );
}
