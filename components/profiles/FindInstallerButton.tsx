import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { useAccount } from '@/hooks/accounts/useAccount';

/** The way on from a dead end. Only households have a Find tab. */
export function FindInstallerButton({ label }: { label: string }): ReactElement | null {
  const navigation = useNavigation();
  if (useAccount().role !== 'household') return null;
  return (
    <Button
      icon="search"
      label={label}
      onPress={() => navigation.navigate('Tabs', { screen: 'Find' }, { pop: true })}
    />
  );
}
