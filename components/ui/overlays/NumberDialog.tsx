import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/domain/input/phones';
import { useUndialled } from '@/lib/device/dialler';
import { Button } from '../Button';
import { ModalFrame } from './ModalFrame';
import { Text } from '../Text';

/** What Call shows on a device that cannot call. */
export function NumberDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { phone } = useUndialled();
  const [isCopied, setIsCopied] = useState(false);
  if (!phone) return null;

  const close = (): void => {
    useUndialled.setState({ phone: null });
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
    <ModalFrame dialog title={t('call.action')} onClose={close} actions={copy}>
      <Text selectable variant="screenTitle" centred maxFontSizeMultiplier={1.1}>
        {formatPhone(phone)}
      </Text>
      <Text centred>{t('call.cannotDial')}</Text>
    </ModalFrame>
  );
}
