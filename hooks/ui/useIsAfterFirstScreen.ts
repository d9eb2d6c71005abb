import { useEffect, useState } from 'react';
import { afterFirstScreen } from '@/lib/ui/firstScreen';

export function useIsAfterFirstScreen(): boolean {
  const [isAfter, setIsAfter] = useState(false);
  useEffect(() => afterFirstScreen(() => setIsAfter(true)), []);
  return isAfter;
}
