import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { plannedInactivity, weekAwayFrom } from '@/domain/profiles/availability';
import { inactiveRangeSchema } from '@/domain/profiles/schema';
import { wallClock } from '@/utils/romanianTime';
import { useForm } from '@/hooks/forms/useForm';
import { useNow } from '@/hooks/ui/useNow';
import { useSaveInactivity } from '@/hooks/profiles/useSaveProfile';
import type { InstallerProfile } from '@/types/installer';
import { InactiveRangeFields } from './InactiveRangeFields';

type InactivitySheetProps = { profile: InstallerProfile; onClose(): void };

export function InactivitySheet({ profile, onClose }: InactivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const today = wallClock(useNow()).day;
  const save = useSaveInactivity(profile);
  const form = useForm({
    initialValues: plannedInactivity(profile, today) ?? weekAwayFrom(today),
    schema: inactiveRangeSchema,
    onSubmit: (range) => save(range).then(onClose),
  });
  return (
    <Sheet
      title={t('profile.inactivity.start')}
      hasUnsavedWork={form.isDirty}
      onClose={onClose}
      actions={
        <Button
          grow
          variant="accent"
          label={t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <InactiveRangeFields from={form.field('inactiveFrom')} until={form.field('inactiveUntil')} />
    </Sheet>
  );
}
