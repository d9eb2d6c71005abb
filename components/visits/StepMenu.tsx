import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';

/** One thing that can be done with a visit. It fits both a `Button` and a `MenuRow`. */
export type StepControl = {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  busy?: boolean;
  onPress(): unknown;
};

type StepMenuProps = { steps: StepControl[]; testID?: string };

export function StepMenu({ steps, testID = 'visit-steps' }: StepMenuProps): ReactElement | null {
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <Card testID={testID} style={styles.menu}>
      {steps.map((step, index) => (
        <View key={step.label} style={index > 0 && styles.ruled}>
          <MenuRow busy={false} {...step} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  menu: { gap: 0, paddingVertical: SPACE.xs },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
