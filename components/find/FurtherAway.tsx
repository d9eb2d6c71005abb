import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FURTHER_PAGE_SIZE } from '@/domain/find/search';
import { useInstallerSearch } from '@/hooks/find/useInstallerSearch';
import type { Point } from '@/types/place';
import type { Filters } from '@/types/search';
import { useIsOnline } from '@/lib/server/connection';
import { InstallerCard, type SearchContext } from '../installers/InstallerCard';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { RefreshFailure } from '../ui/lists/LoadState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type FurtherAwayProps = {
  origin: Point;
  /** From `furtherFilters`. */
  filters: Filters;
  context: SearchContext;
  isOpen: boolean;
  onToggle(): void;
};

/** One row that counts those who come from further away, and opens them. */
export function FurtherAway({
  origin,
  filters,
  context,
  isOpen,
  onToggle,
}: FurtherAwayProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const source = useInstallerSearch(origin, filters, FURTHER_PAGE_SIZE, 'further');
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
