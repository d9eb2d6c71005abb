import { StackActions, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '@/constants/app';
import { SPACE } from '@/constants/theme';
import { AccountContext } from '@/hooks/accounts/useAccount';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { themedStyles, useTheme } from '@/hooks/ui/useTheme';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Logo } from './Logo';
import { OfflineBanner } from './OfflineBanner';

type BarProps = { back?: ReactNode; action?: ReactNode; children: ReactNode };

const BUTTON_WIDTH = 48;

/** What ends every header, for an account that has an inbox. */
export const BellContext = createContext<ReactNode>(null);

/** The header of the tabs. */
export function AppHeader(): ReactElement {
  return (
    <Bar>
      <Logo size={26} />
      <Text variant="cardTitle" maxFontSizeMultiplier={1.2}>
        {APP_NAME}
      </Text>
    </Bar>
  );
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = use(AccountContext) ? 'Tabs' : 'Welcome';
  // A screen opened from a link has nothing under it.
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace(home));
  const back = (
    <Button iconOnly variant="plain" icon="arrow-left" label={t('common.back')} onPress={goBack} />
  );
  return (
    <Bar back={back} action={action}>
      <Text variant="cardTitle" heading={1} centred numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Bar>
  );
}

function Bar({ back, action, children }: BarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // Equal sides centre the title, while it has room to spare.
  const side = { minWidth: (!useIsCramped() && action ? 2 : 1) * BUTTON_WIDTH };
  return (
    <View>
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={{ paddingTop: top }}
      >
        <Row gap="none" testID="header" style={styles.bar}>
          <View style={side}>{back}</View>
          <Row grow centred>
            {children}
          </Row>
          <Row gap="none" style={[side, styles.end]}>
            {action}
            {use(BellContext)}
          </Row>
        </Row>
      </LinearGradient>
      <OfflineBanner />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { minHeight: 52, paddingHorizontal: SPACE.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  end: { justifyContent: 'flex-end' },
}));
