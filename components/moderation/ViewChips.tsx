import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Chip, ChipStrip } from '../ui/Chip';

type ViewChipsProps<Name> = {
  label: string;
  views: readonly Name[];
  labelOf(view: Name): string;
  value: Name;
  onChange(view: Name): void;
};

/** Chooses which of a moderator's lists fills the screen. */
export function ViewChips<Name extends string>(props: ViewChipsProps<Name>): ReactElement {
  const { label, views, labelOf, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.views}>
      <ChipStrip>
        {views.map((view) => (
          <Chip
            key={view}
            role="radio"
            label={labelOf(view)}
            selected={view === value}
            onPress={() => onChange(view)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
