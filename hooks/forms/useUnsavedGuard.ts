import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { askToConfirm } from '@/lib/ui/confirm';
import { i18n } from '@/locales';

type GuardOptions = { isDirty: boolean; isSaved: boolean; leave(): void };

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });
}

/** Asks before a screen with unsaved work is left, and leaves it once the work is saved. */
export function useUnsavedGuard({ isDirty, isSaved, leave }: GuardOptions): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSaved, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  // An effect, so that the guard has been lifted by then.
  const mayLeave = useIsFocused() && isSaved;
  const onSaved = useEffectEvent(leave);
  useEffect(() => {
    if (mayLeave) onSaved();
  }, [mayLeave]);
}
