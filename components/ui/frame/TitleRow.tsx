import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** The heading of a tab, with its main control beside it. */
export function TabTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <Row spread wrap style={styles.tab}>
      <Text variant="screenTitle" heading={1}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ tab: { minHeight: TOUCH_TARGET, alignContent: 'center' } });
