import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { ScrollBody } from '@/components/ui/Screen';
import { Revealed } from '@/components/ui/Scroller';
import { useProfileForm } from '@/hooks/useProfileForm';
import type { InstallerProfile } from '@/types/installer';
import { AreaFields } from './AreaFields';
import { IdentityFields } from './IdentityFields';
import { ScheduleFields } from './ScheduleFields';
import { TimeAwayFields } from './TimeAwayFields';
import { TradeFields } from './TradeFields';

/** `inputs` are the names under which the section's problems are reported. */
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
  const [attempts, setAttempts] = useState(0);
  const firstFaulty = SECTIONS.find(({ inputs }) => inputs.some(form.errorOf));

  const save = (): void => {
    setAttempts(attempts + 1);
    form.submit();
  };

  return (
    <>
      <ScrollBody>
        {!profile && (
          <Notice tone="info" title={t('profile.setUp.welcome')} message={t('profile.setUp.essentials')} />
        )}
        {SECTIONS.map((section) => (
          <Revealed
            key={section.title}
            cue={form.isSubmitting ? null : attempts}
            when={section === firstFaulty}
          >
            <Card>
              <SectionLabel title={t(section.title)} />
              <section.Fields form={form} />
            </Card>
          </Revealed>
        ))}
      </ScrollBody>
      <PinnedFooter>
        <Button
          variant="accent"
          label={t(profile ? 'common.save' : 'profile.setUp.publish')}
          busy={form.isSubmitting}
          onPress={save}
        />
      </PinnedFooter>
    </>
  );
}
