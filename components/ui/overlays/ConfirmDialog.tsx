import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/lib/ui/overlays';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';
import { TapShield } from './TapShield';

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, answer } = question;
  const actions = (
    <>
      <Button grow variant="quiet" label={cancelLabel} onPress={() => answer(false)} />
      <Button
        grow
        variant={destructive ? 'danger' : 'accent'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
    </>
  );
  return (
    <ModalFrame dialog title={title} onClose={() => answer(false)} actions={actions} overlays={<TapShield />}>
      <Text>{message}</Text>
    </ModalFrame>
  );
}
