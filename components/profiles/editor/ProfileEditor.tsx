import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/forms/Field';
import { Lockable } from '../../ui/forms/Lockable';
import { Notice } from '../../ui/Notice';
import { PinnedFooter } from '../../ui/frame/PinnedFooter';
import { ScrollBody } from '../../ui/frame/Screen';
import { useProfileForm } from '@/hooks/profiles/useProfileForm';
import type { InstallerProfile } from '@/types/installer';
import { AreaFields } from './AreaFields';
import { IdentityFields } from './IdentityFields';
import { ScheduleFields } from './ScheduleFields';
import { TimeAwayFields } from './TimeAwayFields';
import { TradeFields } from './TradeFields';

const SECTIONS = [
  { title: 'profile.editor.who', Fields: IdentityFields },
  { title: 'profile.editor.what', Fields: TradeFields },
  { title: 'profile.editor.where', Fields: AreaFields },
  { title: 'profile.schedule.title', Fields: ScheduleFields },
] as const;

const TIME_AWAY = { title: 'profile.inactivity.title', Fields: TimeAwayFields } as const;

/** With no profile yet, this is the first-run set-up. */
export function ProfileEditor({ profile }: { profile: InstallerProfile | null }): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm(profile);

  return (
    <>
      <ScrollBody>
        {!profile && (
          <Notice tone="info" title={t('profile.setUp.welcome')} message={t('profile.setUp.essentials')} />
        )}
        <Lockable isLocked={form.isSubmitting}>
          {(profile ? [...SECTIONS, TIME_AWAY] : SECTIONS).map(({ title, Fields }) => (
            <Card key={title}>
              <SectionLabel title={t(title)} />
              <Fields form={form} />
            </Card>
          ))}
        </Lockable>
      </ScrollBody>
      <PinnedFooter>
        <Button
          variant="accent"
          label={t(profile ? 'common.save' : 'profile.setUp.publish')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </PinnedFooter>
    </>
  );
}
