import type { ReactNode } from 'react';
import { useIsCramped } from '@/hooks/ui/useIsCramped';

/** An icon or avatar that gives its room to the words beside it when those are very large. */
export function Ornament({ children }: { children: ReactNode }): ReactNode {
  return useIsCramped() ? null : children;
}
