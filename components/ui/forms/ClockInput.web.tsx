import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { isCalendarDay } from '@/utils/romanianTime';
import { useFormat } from '@/hooks/ui/useFormat';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ClockInputProps } from './clockInputProps';
import { useFieldStyles } from './Field';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { DropDown } from './OptionPicker';
import { Text } from '../Text';

// A browser writes dates and times its own way, often month first and with AM and PM, so we write them.
const QUARTER_HOURS = Array.from({ length: 96 }, (_, index) =>
  new Date(index * 900_000).toISOString().slice(11, 16),
);

export function ClockInput({ mode, label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useFieldStyles();
  const { scheme } = useTheme();
  const placeholder = t(`time.choose.${mode}`);

  if (mode === 'time') {
    const times = [...new Set([...QUARTER_HOURS, value])].filter(Boolean).sort();
    return (
      <DropDown
        {...{ label, placeholder, value, onChange, invalid }}
        options={times.map((time) => ({ value: time, label: time }))}
      />
    );
  }
  return (
    <Row spread style={[field.box, styles.day, invalid && field.invalid]}>
      <Text aria-hidden variant="input" color={value ? 'heading' : 'muted'}>
        {value ? format.day(value) : placeholder}
      </Text>
      <Icon name="calendar" size={16} />
      <input
        type="date"
        aria-label={label}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(isCalendarDay(event.target.value) ? event.target.value : '')}
        style={{ ...unseen, colorScheme: scheme }}
      />
    </Row>
  );
}

const unseen: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({ day: { paddingVertical: SPACE.sm } });
