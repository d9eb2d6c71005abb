import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouriteCard } from '@/components/favourites/FavouriteCard';
import { ListChooser } from '@/components/favourites/ListChooser';
import { FindInstallerButton } from '@/components/profiles/FindInstallerButton';
import { GroupedList, type Group } from '@/components/ui/lists/GroupedList';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { listNamesOf } from '@/domain/favourites/lists';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import type { Favourite, FavouriteInstaller } from '@/types/favourite';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const blockedIds = useBlockedIds();
  const [moving, setMoving] = useState<Favourite | null>(null);
  const listNames = listNamesOf(favourites.data ?? []);
  const unlisted = t(listNames.length > 0 ? 'favourites.lists.none' : 'favourites.lists.all');

  const groupsOf = (rows: FavouriteInstaller[]): Group<FavouriteInstaller>[] =>
    [...new Set([...listNames, unlisted])].map((title) => ({
      title,
      rows: rows.filter(({ list }) => (list ?? unlisted) === title),
    }));

  return (
    <>
      <GroupedList
        source={favourites}
        header={<TabTitle title={t('tabs.Favourites')} />}
        groupsOf={groupsOf}
        keyOf={({ installerId }) => installerId}
        renderRow={(favourite) => (
          <FavouriteCard
            favourite={favourite}
            isBlocked={blockedIds.has(favourite.installerId)}
            onChooseList={() => setMoving(favourite)}
          />
        )}
        empty={{
          icon: 'heart',
          title: t('favourites.none'),
          message: t('favourites.empty'),
          action: <FindInstallerButton label={t('favourites.find')} />,
        }}
      />
      {moving && <ListChooser favourite={moving} listNames={listNames} onClose={() => setMoving(null)} />}
    </>
  );
}
