import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '../ui/forms/TextField';
import { REPORT_DETAILS_LENGTH, REPORT_GROUNDS } from '@/constants/moderation';
import { reportSchema } from '@/domain/moderation/schema';
import { useForm } from '@/hooks/forms/useForm';
import { callServer } from '@/lib/server/callServer';
import { showToast } from '@/lib/ui/toast';
import type { Person, ReportReason, ReportTarget } from '@/types/moderation';
import { BlockToggle } from './BlockToggle';
import { Choices } from './Choices';

type ReportSheetProps = { target: ReportTarget; author?: Person; onClose(): void };

export function ReportSheet({ target, author, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { target, reason: undefined as ReportReason | undefined, details: '' },
    schema: reportSchema,
    onSubmit: async (report) => {
      await callServer('reportContent', report);
      onClose();
      showToast(t('moderation.report.sent'));
    },
  });
  const reasons = REPORT_GROUNDS.map((value) => ({
    value,
    label: t(`moderation.reasons.${value}.name`),
    hint: t(`moderation.reasons.${value}.hint`),
  }));

  // A block takes the author's row, and this sheet with it, off the screen: a report once begun goes first.
  const actions = (
    <>
      {author && !form.isDirty && <BlockToggle grow person={author} onDone={onClose} />}
      <Button
        grow
        variant="accent"
        label={t('moderation.report.send')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={t(`moderation.report.open.${target.kind}`)}
      onClose={onClose}
      hasUnsavedWork={form.values.details !== ''}
      actions={actions}
    >
      <Text>{t('moderation.report.intro')}</Text>
      <Choices label={t('moderation.reason')} options={reasons} {...form.field('reason')} />
      <TextField
        multiline
        label={t('moderation.report.details')}
        required={form.values.reason === 'other'}
        limit={REPORT_DETAILS_LENGTH.max}
        {...form.field('details')}
      />
    </Sheet>
  );
}
