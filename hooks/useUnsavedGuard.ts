import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from '@/lib/confirm';
import { i18n } from '@/locales';

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.keep'),
    destructive: true,
  });
}

/** Asks before a screen with unsaved work is left. */
export function useUnsavedGuard(hasUnsavedWork: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });
}
