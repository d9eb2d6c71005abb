import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentSeenUntil } from '@/domain/profiles/authorisations';
import { useNow } from '@/hooks/ui/useNow';
import type { InstallerProfile } from '@/types/installer';
import { wallClock } from '@/utils/romanianTime';
import { Column, Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** A profile's authorisations, each as seen or only declared. */
export function Authorisations({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const today = wallClock(useNow()).day;
  const [seen, declared] = partition(
    profile.authorisations,
    (kind) => documentSeenUntil(profile, kind, today) !== null,
  );
  if (profile.authorisations.length === 0) return null;

  return (
    <Column gap="sm">
      <Text variant="label" color="heading" heading={3}>
        {t('profile.editor.authorisations')}
      </Text>
      {seen.length > 0 && (
        <>
          <Row wrap gap="xs">
            {seen.map((kind) => (
              <Pill
                key={kind}
                tone="info"
                label={t('documents.seen', { name: t(`authorisations.${kind}.name`) })}
              />
            ))}
          </Row>
          <Text variant="meta">{t('documents.seenNote')}</Text>
        </>
      )}
      {declared.length > 0 && (
        <>
          <Row wrap gap="xs">
            {declared.map((kind) => (
              <Pill key={kind} label={t(`authorisations.${kind}.declared`)} />
            ))}
          </Row>
          <Text variant="meta">{t('profile.declaredNote')}</Text>
        </>
      )}
    </Column>
  );
}
