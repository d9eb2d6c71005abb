import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { GAPS } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  title?: string;
  gap?: keyof typeof GAPS;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ children, title, gap = 'md', onPress, style, testID }: CardProps): ReactElement {
  const frame = { style: [useStyles().card, GAPS[gap], style], testID };
  const content = (
    <>
      {title !== undefined && (
        <Text variant="section" heading={2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...frame} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOW,
  },
}));
