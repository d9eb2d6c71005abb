import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/input/phones';
import { changeOverlays, useOverlays } from '@/lib/ui/overlays';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';
import { TapShield } from './TapShield';

/** What Call shows on a device that cannot call. */
export function NumberDialog(): ReactElement | null {
  const { t } = useTranslation();
  const phone = useOverlays((overlays) => overlays.undialled);
  const [isCopied, setIsCopied] = useState(false);
  if (!phone) return null;

  const close = (): void => {
    changeOverlays({ undialled: null });
    setIsCopied(false);
  };
  const copy = (
    <Button
      grow
      variant="accent"
      icon={isCopied ? 'check' : 'copy'}
      label={t(isCopied ? 'call.copied' : 'call.copy')}
      onPress={async () => setIsCopied(await setStringAsync(phone))}
    />
  );
  return (
    <ModalFrame dialog title={t('call.action')} onClose={close} actions={copy} overlays={<TapShield />}>
      <Text selectable variant="screenTitle" centred maxFontSizeMultiplier={1.1}>
        {formatPhone(phone)}
      </Text>
      <Text centred>{t('call.cannotDial')}</Text>
    </ModalFrame>
  );
}
