import type { ReactElement } from 'react';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentsProps<T> = {
  options: { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange(value: T): void;
};

/** A toggle between a few views of the same thing. */
export function Segments<T extends string>({ options, value, onChange }: SegmentsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="xs" wrap>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onAccent' : 'body';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={ink} />}
            <Text variant="metaBold" color={ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: tones.neutral.fill,
  },
  chosen: { backgroundColor: colors.accent },
}));
