import type { ComponentProps, ReactElement } from 'react';
import { useIsOnline } from '@/lib/server/connection';
import { Button } from './Button';

/** Grey without a signal. It still takes a tap, so that the screen can say why nothing is sent. */
export function OnlineButton({ variant, ...rest }: ComponentProps<typeof Button>): ReactElement {
  return <Button {...rest} variant={useIsOnline() ? variant : 'quiet'} />;
}
