import { StackActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { homeSchema } from '@/domain/homes/schema';
import { composeAddress } from '@/domain/places/address';
import type { Whereabouts } from '@/domain/requests/draft';
import { useDecision } from '@/hooks/forms/useDecision';
import { useForm } from '@/hooks/forms/useForm';
import { useStoredValues } from '@/hooks/forms/useStoredValues';
import { useUnsavedGuard } from '@/hooks/forms/useUnsavedGuard';
import { useHomes, useKnownHome } from '@/hooks/homes/useHomes';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useLastDoorstep } from '@/hooks/requests/useRequestDraft';
import { callServer } from '@/lib/server/callServer';
import type { Home } from '@/types/home';
import { DoorstepFields } from '../requests/DoorstepFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/forms/Field';
import { Lockable } from '../ui/forms/Lockable';
import { TextField } from '../ui/forms/TextField';
import { Notice } from '../ui/Notice';
import { OpenerFields } from './OpenerFields';

type HomeFormProps = { start: Whereabouts; home?: Home };

export function HomeForm({ start: { address, location, opener = null }, home }: HomeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirst = !useHomes()?.length;
  const [id] = useState(() => home?.id ?? randomUUID());
  const [outcome, setOutcome] = useState<'saved' | 'removed' | null>(null);
  const stored: Whereabouts & { label: string } = {
    label: home?.label ?? (isFirst ? t('homes.firstLabel') : ''),
    address,
    location,
    opener,
  };

  const form = useForm({
    initialValues: stored,
    schema: homeSchema,
    toInput: (values) => ({
      ...values,
      ...values.location,
      id,
      address: composeAddress(values.address, values.location),
    }),
    onSubmit: (input) => callServer('saveHome', input).then(() => setOutcome('saved')),
  });
  useStoredValues(form, home ? stored : null, ['address', 'location']);

  const removal = useDecision(
    { ...t('homes.removal', { returnObjects: true }), destructive: true },
    () => callServer('changeHome', { homeId: id, action: 'remove_home' }).then(() => setOutcome('removed')),
    t('homes.removed'),
  );
  const [last, remember] = useLastDoorstep();
  const underWay = useRequestsUnderWay().data?.find(({ homeId }) => homeId === id);
  const hasArrived = useKnownHome(id) !== undefined;
  const leave = (): void => {
    if (outcome === 'removed') {
      if (last?.homeId === id) remember(null);
      navigation.dispatch(StackActions.popTo('Tabs'));
      navigation.navigate('Homes');
    } else
      navigation.dispatch(
        hasArrived ? StackActions.popTo('Home', { homeId: id }) : StackActions.popTo('Homes'),
      );
  };
  useUnsavedGuard({ isDirty: form.isDirty, isSaved: outcome !== null, leave });

  return (
    <>
      <Card>
        <Lockable isLocked={form.isSubmitting}>
          <TextField
            required
            label={t('homes.label')}
            placeholder={t('homes.labelExample')}
            {...form.field('label')}
          />
          <SectionLabel title={t('requests.form.address')} />
          <DoorstepFields form={form} />
          {underWay && !isEqual([form.values.address, form.values.location], [address, location]) && (
            <Notice
              announced
              tone="warning"
              message={t('homes.keepsOldAddress', { title: underWay.title })}
            />
          )}
          <OpenerFields form={form} />
        </Lockable>
        <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
      </Card>
      {home && <Button {...removal} variant="dangerTinted" label={t('homes.remove')} />}
    </>
  );
}
