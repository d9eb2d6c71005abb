import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { TabRoutes } from '@/types/navigation';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Find: 'search',
  Requests: 'clipboard',
  Favourites: 'heart',
  Jobs: 'briefcase',
  MyApplications: 'send',
  Profile: 'tool',
  Account: 'user',
};

/** Unlike the stock bar, it grows with its labels instead of cutting them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isOpen = index === state.index;
        const ink = isOpen ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} size={24} color={ink} />
            <Text variant="pill" color={ink} centred maxFontSizeMultiplier={1.2} style={styles.label}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** In a browser the other tabs stay in the page, where the keyboard would still reach their controls. */
export function TabPane({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return <View style={isCovered ? styles.covered : styles.pane}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
    paddingVertical: 10,
  },
  label: { minWidth: 64 },
  pane: { flex: 1 },
  covered: { display: 'none' },
}));
