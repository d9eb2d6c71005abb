import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FurtherInstallers } from '@/hooks/find/useFurtherInstallers';
import { useIsOnline } from '@/lib/server/connection';
import { InstallerCard, type SearchContext } from '../installers/InstallerCard';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { RefreshFailure } from '../ui/lists/LoadState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type FurtherAwayProps = {
  source: FurtherInstallers;
  context: SearchContext;
  isOpen: boolean;
  onToggle(): void;
};

/** One row that counts those who come from further away, and opens them. */
export function FurtherAway({ source, context, isOpen, onToggle }: FurtherAwayProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data = [], isWhole } = source;
  if (data.length === 0) return null;
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={onToggle}>
        <Row gap="xs">
          <Text variant="label" color="accent">
            {t(isWhole ? 'find.further' : 'find.furtherAtLeast', { count: data.length })}
          </Text>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={16} color="accent" />
        </Row>
      </Touchable>
      {isOpen && (
        <>
          {data.map((installer) => (
            <InstallerCard key={installer.userId} installer={installer} {...context} />
          ))}
          <RefreshFailure source={source} />
          {isOnline && source.hasNextPage && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              busy={source.isFetchingNextPage}
              onPress={source.fetchNextPage}
            />
          )}
        </>
      )}
    </>
  );
}
