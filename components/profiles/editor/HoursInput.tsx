import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { ClockInput } from '../../ui/forms/ClockInput';
import { FieldError } from '../../ui/forms/Field';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ALL_DAY, isAllDay, runsPastMidnight, USUAL_HOURS } from '@/domain/profiles/availability';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import type { Hours } from '@/types/installer';

type HoursInputProps = { day: string; value: Hours; error?: string; onChange(hours: Hours): void };

const EDGES = ['start', 'end'] as const;
const TIME_WIDTH = 104;

export function HoursInput({ day, value, error, onChange }: HoursInputProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const areStacked = useIsCramped();
  const allDay = isAllDay(value);
  return (
    <Column gap="xs" role="group" aria-label={day}>
      <Row wrap>
        {!allDay &&
          EDGES.map((edge) => (
            <View key={edge} style={{ flexGrow: 1, flexShrink: 1, flexBasis: TIME_WIDTH * fontScale }}>
              {areStacked && <Text variant="meta">{t(`requests.form.${edge}`)}</Text>}
              <ClockInput
                mode="time"
                label={t(`profile.schedule.${edge}Of`, { day })}
                value={value[edge]}
                invalid={Boolean(error)}
                onChange={(time) => onChange({ ...value, [edge]: time || value[edge] })}
              />
            </View>
          ))}
        <Chip
          label={t('profile.schedule.allDay')}
          selected={allDay}
          onPress={() => onChange(allDay ? USUAL_HOURS : ALL_DAY)}
        />
      </Row>
      {runsPastMidnight(value) && <Text variant="meta">{t('profile.schedule.endsNextDay')}</Text>}
      <FieldError message={error} />
    </Column>
  );
}
