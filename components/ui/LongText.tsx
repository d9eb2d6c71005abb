import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

const FOLDED = { overCharacters: 400, lines: 4 };

/** Folded if it is long, so that it does not push what follows several screens down. */
export function LongText({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (text === '') return null;

  const isFolded = !isOpen && text.length > FOLDED.overCharacters;
  return (
    <Column gap="none">
      <Text selectable={!isFolded} numberOfLines={isFolded ? FOLDED.lines : undefined}>
        {text}
      </Text>
      {isFolded && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('common.readAll')}
          onPress={() => setIsOpen(true)}
        />
      )}
    </Column>
  );
}
