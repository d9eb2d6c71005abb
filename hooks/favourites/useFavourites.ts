import { doc, orderBy, serverTimestamp, where, type DocumentReference } from 'firebase/firestore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { table } from '@/lib/server/collections';
import { writeNow } from '@/lib/server/documents';
import { whole } from '@/lib/server/listSources';
import { showError, showToast } from '@/lib/ui/toast';
import type { Favourite, FavouriteInstaller, KeptFavourite } from '@/types/favourite';
import type { Loadable } from '@/types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useAction } from '../forms/useAction';
import { useList } from '../storage/useList';
import { useRecords } from '../storage/useRecords';

function favouriteRef({
  householdId,
  installerId,
}: Pick<Favourite, 'householdId' | 'installerId'>): DocumentReference<Favourite> {
  return doc(table('favourites'), `${householdId}_${installerId}`);
}

/** All of them, newest first. They stay on the phone with their numbers, so that they can be called offline. */
export function useFavourites(): Loadable<FavouriteInstaller[]> {
  const { id } = useAccount();
  const source = whole('favourites', () => [where('householdId', '==', id), orderBy('createdAt', 'desc')]);
  const list = useList({ key: ['favourites'], source, keep: 'pinned' });
  const installers = useRecords('installers');
  // One that another device has just saved has no installer until the server has copied it in.
  const known = list.data?.flatMap((favourite) => {
    const installer = installers[favourite.installerId]?.row;
    return installer === undefined ? [] : { ...favourite, installer };
  });
  return { ...list, data: list.data?.length && !known?.length ? undefined : known };
}

function addFavourite(favourite: Pick<Favourite, 'householdId' | 'installerId' | 'list'>): Promise<void> {
  const ref = favouriteRef(favourite);
  return writeNow(async (transaction) => {
    // One that another device has saved keeps its list and its date.
    if (!(await transaction.get(ref)).exists())
      transaction.set(ref, { ...favourite, createdAt: serverTimestamp() });
  });
}

/** The heart turns at once, and turns back if the write fails. Taking it away can be undone from the toast. */
export function useHeart(installerId: string): { isFavourite: boolean; toggle(): unknown } {
  const { t } = useTranslation();
  const householdId = useAccount().id;
  const stored = useRecords('favourites')[favouriteRef({ householdId, installerId }).id];
  const isListed = Boolean(useRecords('installers')[installerId]?.row);
  const isStored = Boolean(stored);
  // Held until the list agrees, which is a moment after the write.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === isStored) setWanted(null);

  const change = useAction(
    async (isWanted: boolean) => {
      setWanted(isWanted);
      const favourite = { householdId, installerId, list: stored?.list ?? null };
      if (isWanted) return addFavourite(favourite).then(() => showToast(t('favourites.added')));
      await writeNow((transaction) => transaction.delete(favouriteRef(favourite)));
      const undo = { label: t('favourites.undo'), onPress: () => addFavourite(favourite).catch(showError) };
      showToast(t('favourites.removed'), isListed ? undo : undefined);
    },
    (error) => {
      setWanted(null);
      showError(error);
    },
  );
  const isFavourite = wanted ?? isStored;
  return { isFavourite, toggle: () => change.run(!isFavourite) };
}

/** Renaming a list is moving all that it holds. */
export function moveFavourites(favourites: KeptFavourite[], list: string | null): Promise<void> {
  return writeNow((transaction) =>
    favourites.forEach((favourite) => transaction.update(favouriteRef(favourite), { list })),
  );
}
