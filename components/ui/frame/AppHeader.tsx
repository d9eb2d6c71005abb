import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '@/constants/app';
import { SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { Row } from '../Layout';
import { Logo } from './Logo';
import { OfflineBanner } from './OfflineBanner';
import { Text } from '../Text';

export function AppHeader({ action }: { action?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={{ paddingTop: top }}
      >
        <Row style={styles.bar}>
          <View style={styles.side} />
          <Row grow centred>
            <Logo size={26} />
            <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
              {APP_NAME}
            </Text>
          </Row>
          <View style={styles.side}>{action}</View>
        </Row>
      </LinearGradient>
      <OfflineBanner />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { minHeight: 60, paddingHorizontal: SPACE.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  side: { width: 48 },
}));
