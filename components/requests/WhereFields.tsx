import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { warrantyFor } from '@/domain/homes/book';
import { NO_OPENER_YET } from '@/domain/homes/door';
import { carrying, onlyFor, type Filling } from '@/domain/homes/fillings';
import { isForeignNumber } from '@/domain/input/phones';
import { atHome, homeAt, type Doorstep, type RequestDraft } from '@/domain/requests/draft';
import { useAccount } from '@/hooks/accounts/useAccount';
import type { Form } from '@/hooks/forms/useForm';
import { useWarranties } from '@/hooks/homes/useBook';
import { useHomes, useKnownHome } from '@/hooks/homes/useHomes';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { Appliance, Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { HomeChips } from '../homes/HomeChips';
import { OpenerFields } from '../homes/OpenerFields';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/forms/ChipChoice';
import { IconLine } from '../ui/IconLine';
import { Notice } from '../ui/Notice';
import { DoorstepFields } from './DoorstepFields';

/** A saved home in one tap, or any address. */
export function WhereFields({ form }: { form: Form<RequestDraft> }): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const homes = useHomes();
  const home = useKnownHome(values.homeId);
  const appliance = home?.appliances.find(({ id }) => id === values.applianceId);
  const isAbroad = isForeignNumber(useAccount().phone);
  // Counts the homes chosen, so that each folds the fields again.
  const [choices, setChoices] = useState(0);
  const [asksForOpener, setAsksForOpener] = useState(false);
  if (!asksForOpener && ((isAbroad && !values.opener?.phone) || form.errorOf('opener')))
    setAsksForOpener(true);

  const carry = (next?: Appliance): Filling => carrying(next, values.photos, appliance);
  const choose = (chosen: Home): void => {
    const opener = chosen.opener ?? (isAbroad ? NO_OPENER_YET : null);
    form.change({ ...atHome(chosen), opener, ...(chosen.id !== values.homeId && carry()) });
    setChoices(choices + 1);
    setAsksForOpener(false);
  };
  const move = (doorstep: Partial<Doorstep>): void => {
    const homeId = homeAt(homes ?? [], { ...values, ...doorstep })?.id ?? null;
    // A home's tenant does not open the door of another address.
    const leaving = home &&
      homeId !== home.id && {
        ...carry(),
        ...(isEqual(values.opener, home.opener) && { opener: isAbroad ? NO_OPENER_YET : null }),
      };
    form.change({ ...doorstep, homeId, ...leaving });
  };
  const openerFields = <OpenerFields form={form} required={isAbroad} />;

  return (
    <>
      <HomeChips chosenId={values.homeId} onChoose={choose} />
      <DoorstepFields key={choices} form={{ ...form, change: move }}>
        {!asksForOpener && openerFields}
      </DoorstepFields>
      {asksForOpener
        ? openerFields
        : Boolean(values.opener?.name) && (
            <IconLine icon="key" text={t('homes.opener.line', { name: values.opener?.name })} />
          )}
      {home && home.appliances.length > 0 && !(appliance && values.check) && (
        <ChipChoice
          label={t('homes.appliance.which')}
          options={home.appliances.map((one) => ({
            value: one,
            label: `${t(`homes.kinds.${one.kind}`)} ${one.make}`.trim(),
          }))}
          value={appliance}
          onChange={(next) => form.change(carry(next))}
        />
      )}
      {home && <WarrantyNotice form={form} />}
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
