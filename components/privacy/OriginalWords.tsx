import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { holdsContacts } from '@/domain/input/masking';
import type { JobContact } from '@/types/job';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Text } from '../ui/Text';

/** Whatever of a request is masked for everyone but its accepted installer. */
export function OriginalWords({ contact }: { contact: JobContact | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { original, originalNotes = [] } = contact ?? {};
  const words = [
    ...(original ? [original.householdName, original.title, original.description] : []),
    ...originalNotes,
  ];
  if (words.length === 0) return null;
  return (
    <Card gap="sm" testID="original-words">
      <IconLine icon="lock" text={t('privacy.original')} />
      <Text selectable color="heading">
        {words.filter(holdsContacts).join('\n')}
      </Text>
    </Card>
  );
}
