import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRAVEL_MINUTES } from '@/constants/visits';
import { useAction } from '@/hooks/forms/useAction';
import { useVisitChange } from '@/hooks/visits/useVisitChange';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/overlays/Sheet';
import { Text } from '../ui/Text';

type OnMyWaySheetProps = { requestId: string; onClose(): void };

/** Each choice sends at once, for someone with one free hand. */
export function OnMyWaySheet({ requestId, onClose }: OnMyWaySheetProps): ReactElement {
  const { t } = useTranslation();
  const change = useVisitChange();
  const [chosen, setChosen] = useState<number | null>(null);
  const { run, isRunning } = useAction((minutes: number) => {
    setChosen(minutes);
    return change({ requestId, action: 'on_my_way', minutes }).then(onClose);
  });
  return (
    <Sheet title={t('visits.onMyWay.title')} onClose={onClose}>
      <Text>{t('visits.onMyWay.hint')}</Text>
      <Row wrap>
        {TRAVEL_MINUTES.usual.map((minutes) => (
          <Button
            key={minutes}
            grow
            variant="tinted"
            label={t('visits.onMyWay.minutes', { minutes })}
            busy={isRunning && minutes === chosen}
            disabled={isRunning}
            onPress={() => run(minutes)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
