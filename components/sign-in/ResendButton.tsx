import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RESEND_AFTER_SECONDS } from '@/constants/signIn';
import { useAction } from '@/hooks/forms/useAction';
import { askForCode } from '@/lib/accounts/askForCode';
import { useLanguage } from '@/lib/accounts/language';
import { showToast } from '@/lib/ui/toast';

type ResendButtonProps = { identifier: string; skipsWait: boolean; onSent(): void };

/** Counts from the clock, since timers stop while the person is away reading the message. */
function useCountdown(seconds: number): [left: number, restart: () => void] {
  const [left, setLeft] = useState(seconds);
  const [round, setRound] = useState(0);
  useEffect(() => {
    const endsAt = Date.now() + seconds * 1000;
    const timer = setInterval(() => setLeft(Math.max(0, Math.round((endsAt - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [seconds, round]);
  const restart = (): void => {
    setLeft(seconds);
    setRound(round + 1);
  };
  return [left, restart];
}

/** It waits first, so that impatient taps do not use up the hour's codes. */
export function ResendButton({ identifier, skipsWait, onSent }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [seconds, restart] = useCountdown(RESEND_AFTER_SECONDS);
  const resend = useAction(async () => {
    if (await askForCode(identifier, language)) showToast(t('account.code.resent'));
    restart();
    onSent();
  });
  const isWaiting = seconds > 0 && !skipsWait;
  return (
    <Button
      variant="outline"
      label={isWaiting ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      disabled={isWaiting}
      busy={resend.isRunning}
      onPress={resend.run}
    />
  );
}
