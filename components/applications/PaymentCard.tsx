import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leiWords } from '@/domain/applications/priceWords';
import { paymentSchema } from '@/domain/applications/schema';
import { useForm } from '@/hooks/forms/useForm';
import { useLanguage } from '@/lib/accounts/language';
import { callServer } from '@/lib/server/callServer';
import type { Booking } from '@/types/application';
import { Card } from '../ui/Card';
import { TextField } from '../ui/forms/TextField';
import { MenuRow } from '../ui/MenuRow';
import { FormSheet } from '../ui/overlays/FormSheet';

/** Asks what a finished job cost, so that the next household knows what is usual. */
export function PaymentCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const lei = booking.paid ? leiWords([booking.paid.lei], language) : '';
  return (
    <Card>
      <MenuRow
        icon="tag"
        label={lei ? t('prices.paid.said', { lei }) : t('prices.paid.title')}
        detail={t('prices.paid.why')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PaymentSheet
          initialValues={{ requestId: booking.requestId, lei }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}

type PaymentSheetProps = { initialValues: { requestId: string; lei: string }; onClose(): void };

function PaymentSheet({ initialValues, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: paymentSchema,
    initialValues,
    onSubmit: (input) => callServer('recordPayment', input).then(onClose),
  });
  return (
    <FormSheet title={t('prices.paid.title')} form={form} onClose={onClose} submitLabel={t('common.save')}>
      <TextField
        required
        label={t('prices.paid.label')}
        hint={t('prices.paid.hint')}
        keyboardType="decimal-pad"
        {...form.field('lei')}
      />
    </FormSheet>
  );
}
