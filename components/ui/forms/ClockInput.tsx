import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/ui/useFormat';
import { useTheme } from '@/hooks/ui/useTheme';
import { useLanguage } from '@/lib/accounts/language';
import { serverNow } from '@/lib/server/clock';
import { wallClock } from '@/utils/romanianTime';
import type { ClockInputProps } from './clockInputProps';
import { FieldButton } from './FieldButton';
import { WheelSheet } from './WheelSheet';

type PickerProps = {
  mode: ClockInputProps['mode'];
  timeZoneName: string;
  value: Date;
  onValueChange(event: unknown, date: Date): void;
};

// The picker works in UTC, where no hour is skipped, so the device's zone cannot shift what was chosen.
const CONVERSIONS = {
  date: {
    toDate: (day: string): Date => new Date(`${day}T12:00:00Z`),
    toText: (date: Date): string => date.toISOString().slice(0, 10),
  },
  time: {
    toDate: (time: string): Date => new Date(`2000-01-01T${time}:00Z`),
    toText: (date: Date): string => date.toISOString().slice(11, 16),
  },
};

export function ClockInput({ mode, label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { scheme } = useTheme();
  const locale = useLanguage() === 'ro' ? 'ro-RO' : 'en-GB';
  const [wheelStart, setWheelStart] = useState<string | null>(null);
  const { toDate, toText } = CONVERSIONS[mode];

  const pickerProps = (shown: string, choose: (chosen: string) => void): PickerProps => ({
    mode,
    timeZoneName: 'UTC',
    value: toDate(shown),
    onValueChange: (_, date) => choose(toText(date)),
  });

  const open = (): void => {
    const { day, time } = wallClock(serverNow());
    const start = value || (mode === 'date' ? day : time);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...pickerProps(start, onChange), is24Hour: true, firstDayOfWeek: 1 });
    else setWheelStart(start);
  };

  return (
    <>
      <FieldButton
        label={label}
        value={(value && mode === 'date' ? format.day(value) : value) || undefined}
        placeholder={t(`time.choose.${mode}`)}
        invalid={invalid}
        onPress={open}
      />
      {wheelStart !== null && (
        <WheelSheet title={label} value={wheelStart} onChange={onChange} onClose={() => setWheelStart(null)}>
          {(shown, show) => (
            <DateTimePicker
              {...pickerProps(shown, show)}
              testID="clock-wheel"
              display="spinner"
              locale={locale}
              themeVariant={scheme}
            />
          )}
        </WheelSheet>
      )}
    </>
  );
}
