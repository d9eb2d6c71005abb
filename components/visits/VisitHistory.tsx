import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { useHistoryWords } from '@/hooks/visits/useHistoryWords';
import type { HistoryEntry, HistoryEvent } from '@/types/history';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { OnFirstLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** What came before the choice belongs to the applications, not to the visit. */
const UNSHOWN = ['edited', 'applied', 'revised', 'withdrawn', 'unlisted', 'rejected', 'expired'] as const;

const SETBACKS: HistoryEvent[] = ['declined', 'no_show', 'called_off', 'cancelled'];

function isShown(entry: HistoryEntry): boolean {
  return !UNSHOWN.some((event) => event === entry.event);
}

export function VisitHistory({
  entries,
  isUnfinished,
}: {
  entries: HistoryEntry[];
  isUnfinished: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wordsOf = useHistoryWords();
  return (
    <Card testID="visit-history">
      <Column role="list" aria-label={t('visits.history.title')}>
        {entries.filter(isShown).map(({ event, at, by, time }, index) => (
          <Row key={index} role="listitem" top>
            <OnFirstLine>
              {SETBACKS.includes(event) ? (
                <Icon name="x-circle" size={16} color="muted" />
              ) : (
                <Icon name="check-circle" size={16} color="accent" />
              )}
            </OnFirstLine>
            <Column grow gap="none">
              <Row spread wrap gap="xs">
                <Text color="heading">{wordsOf({ event, by })}</Text>
                <Text variant="meta">{format.moment(at)}</Text>
              </Row>
              {time && (
                <Text variant="meta">
                  {t(`visits.history.${event === 'on_my_way' ? 'arrival' : 'forTime'}`, {
                    time: format.moment(time),
                  })}
                </Text>
              )}
            </Column>
          </Row>
        ))}
        {isUnfinished && (
          <Row role="listitem" top>
            <OnFirstLine>
              <Icon name="circle" size={16} color="muted" />
            </OnFirstLine>
            <Text color="muted">{t('visits.history.stillToCome')}</Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}
