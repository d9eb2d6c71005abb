import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { holdsContacts } from '@/domain/input/masking';
import type { JobContact } from '@/types/job';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';

/** Whatever of a request is masked for everyone but its accepted installer. */
export function OriginalWords({ words }: { words: JobContact['original'] }): ReactElement | null {
  const { t } = useTranslation();
  if (!words) return null;
  return (
    <Card gap="sm" testID="original-words">
      <IconLine icon="lock" text={t('privacy.original')} />
      <Text selectable color="heading">
        {[words.householdName, words.title, words.description].filter(holdsContacts).join('\n')}
      </Text>
    </Card>
  );
}
