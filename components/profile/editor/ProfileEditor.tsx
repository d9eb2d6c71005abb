import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import { FormSections } from '@/components/ui/FormSections';
import { Notice } from '@/components/ui/Notice';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { ScrollBody } from '@/components/ui/Screen';
import { useProfileForm } from '@/hooks/useProfileForm';
import type { InstallerProfile } from '@/types/installer';
import { AreaFields } from './AreaFields';
import { IdentityFields } from './IdentityFields';
import { ScheduleFields } from './ScheduleFields';
import { TimeAwayFields } from './TimeAwayFields';
import { TradeFields } from './TradeFields';

const SECTIONS = [
  {
    title: 'profile.editor.who',
    Fields: IdentityFields,
    inputs: ['displayName', 'companyName', 'cui', 'phone'],
  },
  { title: 'profile.editor.what', Fields: TradeFields, inputs: ['categories', 'description'] },
  { title: 'profile.editor.where', Fields: AreaFields, inputs: ['placeId', 'radiusKm'] },
  { title: 'profile.schedule.title', Fields: ScheduleFields, inputs: ['schedule'] },
  { title: 'profile.inactivity.title', Fields: TimeAwayFields, inputs: ['inactiveFrom', 'inactiveUntil'] },
] as const;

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
        <FormSections
          form={form}
          sections={SECTIONS}
          renderSection={({ title, Fields }) => (
            <Card>
              <SectionLabel title={t(title)} />
              <Fields form={form} />
            </Card>
          )}
        />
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
