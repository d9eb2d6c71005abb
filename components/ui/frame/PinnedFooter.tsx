import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';

/** Keeps a screen's main action in view under whatever scrolls. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  footer: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
