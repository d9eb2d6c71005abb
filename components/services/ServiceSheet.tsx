import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_NAMES, type Service } from '@/constants/services';
import { servicesIn } from '@/domain/services/choice';
import { searchWork } from '@/domain/services/search';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/TextField';
import { Sheet } from '../ui/overlays/Sheet';
import { ServiceChips } from './ServiceChips';

type ServiceSheetProps = {
  chosen: Service | null | undefined;
  onChoose(service: Service): void;
  onClear(): void;
  onClose(): void;
};

export function ServiceSheet({ chosen, onChoose, onClear, onClose }: ServiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = searchWork(typed);
  const matching = found.services.length > 0 ? found.services : servicesIn(found.categories);
  return (
    <Sheet
      title={t('services.all')}
      onClose={onClose}
      actions={<Button grow variant="quiet" label={t('services.none')} onPress={onClear} />}
    >
      <TextField
        label={t('services.search')}
        hint={typed.trim().length > 2 && matching.length === 0 ? t('services.nothingFound') : undefined}
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <ServiceChips
        role="radio"
        services={matching.length > 0 ? matching : SERVICE_NAMES}
        chosen={chosen ? [chosen] : []}
        onPress={onChoose}
      />
    </Sheet>
  );
}
