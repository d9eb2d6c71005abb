import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';

type WheelSheetProps = {
  title: string;
  value: string;
  onChange(value: string): void;
  onClose(): void;
  children(shown: string, show: (value: string) => void): ReactElement;
};

/** An iOS wheel reports every value that it rests on; only Done makes one the choice. */
export function WheelSheet({ title, value, onChange, onClose, children }: WheelSheetProps): ReactElement {
  const { t } = useTranslation();
  const [shown, show] = useState(value);
  const choose = (): void => {
    onClose();
    onChange(shown);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={<Button grow variant="accent" label={t('common.done')} onPress={choose} />}
    >
      {children(shown, show)}
    </Sheet>
  );
}
