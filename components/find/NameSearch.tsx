import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/forms/TextField';

type NameSearchProps = { value: string; onChange(name: string): void };

/** A search starts at a pause, so that no key waits for one. */
const PAUSE_MS = 300;

export function NameSearch({ value, onChange }: NameSearchProps): ReactElement {
  const { t } = useTranslation();
  // Null while all that was typed has been searched for.
  const [typed, setTyped] = useState<string | null>(null);
  const search = useEffectEvent((name: string) => {
    onChange(name);
    setTyped(null);
  });
  useEffect(() => {
    const timer = typed === null ? undefined : setTimeout(() => search(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextField
      autoFocus
      label={t('find.name.label')}
      placeholder={t('find.name.example')}
      value={typed ?? value}
      onChange={setTyped}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
    />
  );
}
