import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BELL_COUNT } from '@/constants/alerts';
import { RADIUS, SPACE } from '@/constants/theme';
import { useUnread } from '@/hooks/alerts/useInbox';
import { useIsAfterFirstScreen } from '@/hooks/ui/useIsAfterFirstScreen';
import { themedStyles } from '@/hooks/ui/useTheme';

export function InboxBell(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnread({ enabled: useIsAfterFirstScreen() }).length;
  const [shown, spoken] =
    count > MAX_BELL_COUNT
      ? [`${MAX_BELL_COUNT}+`, t('alerts.bell.many', { max: MAX_BELL_COUNT })]
      : [count, t('alerts.bell.unread', { count })];
  return (
    <Touchable
      aria-label={count > 0 ? spoken : t('alerts.title')}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.bell}
    >
      <Icon name="bell" size={24} />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="pill" color="onAccent" maxFontSizeMultiplier={1.2}>
            {shown}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bell: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
