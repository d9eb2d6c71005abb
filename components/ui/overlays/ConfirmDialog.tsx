import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '@/lib/ui/confirm';
import { Button } from '../Button';
import { ModalFrame } from './ModalFrame';
import { Text } from '../Text';

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useQuestion();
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
    <ModalFrame dialog title={title} onClose={() => answer(false)} actions={actions}>
      <Text>{message}</Text>
    </ModalFrame>
  );
}
