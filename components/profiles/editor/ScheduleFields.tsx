import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { Text } from '../../ui/Text';
import { inWeekOrder, USUAL_HOURS, WEEKDAYS } from '@/domain/profiles/availability';
import { useFormat } from '@/hooks/ui/useFormat';
import { hoursText } from '@/domain/profiles/words';
import type { ProfileForm } from '@/hooks/profiles/useProfileForm';
import type { Hours } from '@/types/installer';
import { HoursInput } from './HoursInput';

export function ScheduleFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: schedule, onChange } = form.field('schedule');
  const [first] = schedule;
  const isUneven = schedule.some(({ start, end }) => start !== first?.start || end !== first.end);

  const setHours = (weekday: number, hours: Hours | null): void => {
    const otherDays = schedule.filter((slot) => slot.weekday !== weekday);
    onChange(hours ? inWeekOrder([...otherDays, { ...hours, weekday }]) : otherDays);
  };

  return (
    <>
      <Text variant="meta">{t('profile.schedule.hint')}</Text>
      <Column gap="xs">
        {WEEKDAYS.map((weekday) => {
          const index = schedule.findIndex((slot) => slot.weekday === weekday);
          const hours = schedule[index];
          const day = format.weekday(weekday);
          return (
            <Column key={weekday} gap="none">
              <SwitchRow
                label={day}
                value={hours !== undefined}
                onChange={(works) => setHours(weekday, works ? (first ?? USUAL_HOURS) : null)}
              />
              {hours && (
                <HoursInput
                  day={day}
                  value={hours}
                  error={form.errorOf(`schedule[${index}]`)}
                  onChange={(changed) => setHours(weekday, changed)}
                />
              )}
            </Column>
          );
        })}
      </Column>
      {first && isUneven && (
        <Button
          small
          variant="tinted"
          icon="copy"
          label={t('profile.schedule.copyHours', { hours: hoursText(first, t) })}
          onPress={() => onChange(schedule.map(({ weekday }) => ({ ...first, weekday })))}
        />
      )}
      <SwitchRow
        label={t('profile.schedule.holidays.label')}
        hint={t('profile.schedule.holidays.hint')}
        {...form.field('worksOnHolidays')}
      />
      <SwitchRow
        label={t('profile.editor.emergencies')}
        hint={t('profile.editor.emergenciesHint')}
        {...form.field('takesEmergencies')}
      />
    </>
  );
}
