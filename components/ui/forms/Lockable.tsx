import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout';
import { ReadOnlyContext } from './TextField';

type LockableProps = { isLocked: boolean; children: ReactNode };

/** For the fields of a form that can take long to send: a change made meanwhile would be lost. */
export function Lockable({ isLocked, children }: LockableProps): ReactElement {
  return (
    <ReadOnlyContext value={isLocked}>
      <Column collapsable={false} aria-busy={isLocked} style={isLocked && styles.locked}>
        {children}
      </Column>
    </ReadOnlyContext>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none', opacity: 0.7 } });
