import { StackActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { AccountContext } from '@/hooks/accounts/useAccount';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';

type TitleProps = { title: string; action?: ReactNode };

/** The strip that heads a pushed screen. */
export function TitleRow({ title, action }: TitleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const home = use(AccountContext) ? 'Tabs' : 'Welcome';
  // A screen opened from a link has nothing under it.
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace(home));
  return (
    <Row gap="none" style={styles.strip}>
      <Button iconOnly variant="plain" icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Text variant="screenTitle" heading={1} centred maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** The heading of a tab, with its main control beside it. */
export function TabTitle({ title, action }: TitleProps): ReactElement {
  return (
    <Row spread wrap style={useStyles().tab}>
      <Text variant="screenTitle" heading={1}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  title: { flex: 1, paddingVertical: SPACE.xs },
  tab: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  action: { minWidth: 48 },
}));
