import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { instantAt, wallClock, type WallClock } from '@/utils/romanianTime';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { ClockInput } from './ClockInput';
import { Field, type FieldProps } from './Field';
import { Row } from '../Layout';
import { useTranslation } from 'react-i18next';

type MomentFieldProps = FieldProps & { value: Date; onChange(moment: Date): void };

const WIDTHS = { day: 170, time: 110 };

/** A day and a time on Romania's clock. */
export function MomentField({ value, onChange, ...field }: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const shown = wallClock(value);
  const { label } = field;
  const invalid = Boolean(field.error);
  const change = ({ day, time }: Partial<WallClock>): void =>
    onChange(instantAt(day || shown.day, time || shown.time));
  return (
    <Field {...field}>
      <Row wrap>
        <View style={[styles.day, { flexBasis: WIDTHS.day * fontScale }]}>
          <ClockInput
            mode="date"
            label={t('time.dayOf', { label })}
            value={shown.day}
            invalid={invalid}
            onChange={(day) => change({ day })}
          />
        </View>
        <View style={[styles.time, { flexBasis: WIDTHS.time * fontScale }]}>
          <ClockInput
            mode="time"
            label={t('time.timeOf', { label })}
            value={shown.time}
            invalid={invalid}
            onChange={(time) => change({ time })}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 1 },
});
