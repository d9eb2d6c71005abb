import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { warrantyFor } from '@/domain/homes/book';
import { checksOf, isDue, type HomeCheck } from '@/domain/homes/checks';
import { carrying, onlyFor, workOf } from '@/domain/homes/fillings';
import { saysNoWork, type RequestDraft } from '@/domain/requests/draft';
import type { Form } from '@/hooks/forms/useForm';
import { useWarranties } from '@/hooks/homes/useBook';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { Notice } from '../ui/Notice';

/** In the request form: which of a home's appliances it is about, and what the service book knows of that. */
export function ApplianceFields({ home, form }: { home: Home; form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const today = wallClock(useNow()).day;
  const { applianceId, check, photos } = form.values;
  const appliance = home.appliances.find(({ id }) => id === applianceId);
  const due = saysNoWork(form.values) ? checksOf(home).filter((one) => isDue(one, today)) : [];

  return (
    <>
      {due.length > 0 ? (
        <ChipChoice<HomeCheck>
          label={t('homes.isItDue')}
          options={due.map((one) => ({
            value: one,
            label: `${t(`homes.checks.${one.check}.title`)} ${one.appliance.make}`.trim(),
          }))}
          value={undefined}
          onChange={(one) => one && form.change(workOf(one, t, photos))}
        />
      ) : (
        home.appliances.length > 0 &&
        !(appliance && check) && (
          <ChipChoice
            label={t('homes.appliance.which')}
            options={home.appliances.map((one) => ({
              value: one,
              label: `${t(`homes.kinds.${one.kind}`)} ${one.make}`.trim(),
            }))}
            value={appliance}
            onChange={(next) => form.change(carrying(next, photos))}
          />
        )
      )}
      <WarrantyNotice form={form} />
    </>
  );
}

function WarrantyNotice({ form }: { form: Form<RequestDraft> }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = wallClock(useNow()).day;
  const blocked = useBlockedIds();
  const entry = warrantyFor(useWarranties(today), form.values, today);
  if (!entry?.warrantyUntil || form.values.onlyTarget || blocked.has(entry.installerId)) return null;
  const name = entry.installerName;
  return (
    <Notice
      tone="success"
      icon="shield"
      title={t('homes.warranty.maybe')}
      message={t('homes.warranty.given', { name, job: entry.title, date: format.date(entry.warrantyUntil) })}
    >
      <Button
        small
        variant="outline"
        label={t('homes.warranty.ask', { name })}
        onPress={() => form.change(onlyFor(entry.installerId))}
      />
    </Notice>
  );
}
