import type { ReactNode } from 'react';
import { useIsAfterFirstScreen } from '@/hooks/ui/useIsAfterFirstScreen';

export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstScreen() ? children : null;
}
