import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouriteCard } from '@/components/favourites/FavouriteCard';
import { ListChooser } from '@/components/favourites/ListChooser';
import { RenameListSheet } from '@/components/favourites/RenameListSheet';
import { FindInstallerButton } from '@/components/profiles/FindInstallerButton';
import { AfterCall } from '@/components/hiring/AfterCall';
import { Button } from '@/components/ui/Button';
import { TabTitle } from '@/components/ui/frame/TitleRow';
import { GroupedList, type Group } from '@/components/ui/lists/GroupedList';
import { listNamesOf } from '@/domain/favourites/lists';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import type { FavouriteInstaller, KeptFavourite } from '@/types/favourite';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const blockedIds = useBlockedIds();
  const [moving, setMoving] = useState<KeptFavourite | null>(null);
  const [renaming, setRenaming] = useState<string | null>(null);
  const listNames = listNamesOf(favourites.data ?? []);
  const unlisted = t(listNames.length > 0 ? 'favourites.lists.none' : 'favourites.lists.all');

  const groupsOf = (rows: FavouriteInstaller[]): Group<FavouriteInstaller>[] =>
    [...new Set([...listNames, unlisted])].map((title) => ({
      title,
      action: listNames.includes(title) && (
        <Button
          iconOnly
          small
          variant="plain"
          icon="edit-2"
          label={t('favourites.lists.renameNamed', { name: title })}
          onPress={() => setRenaming(title)}
        />
      ),
      rows: rows.filter(({ list }) => (list ?? unlisted) === title),
    }));

  return (
    <>
      <GroupedList
        source={favourites}
        header={
          <>
            <TabTitle title={t('tabs.Favourites')} />
            <AfterCall />
          </>
        }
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
      {renaming !== null && (
        <RenameListSheet
          name={renaming}
          favourites={favourites.data ?? []}
          onClose={() => setRenaming(null)}
        />
      )}
      {moving && <ListChooser favourite={moving} listNames={listNames} onClose={() => setMoving(null)} />}
    </>
  );
}
