import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Refusal } from '@/lib/server/errors';
import { onDevice } from '@/lib/photos/onDevice';
import { pickPhotos, recoverPickedPhotos } from '@/lib/photos/picker';
import { addPhoto, discardPhoto, releaseLocalCopies, startUploads, useUploads } from '@/lib/photos/uploads';
import type { DraftPhoto, PhotoOrigin, PickedPhoto } from '@/types/photo';
import { useAccount } from '../accounts/useAccount';

export type PhotoList = {
  label: string;
  /** With room for only one, a new photo replaces the old. */
  max: number;
  value: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
};

/** Why the last attempt added less than was asked. */
type Setback = { denied?: PhotoOrigin; error?: unknown };

type PhotoPicking = {
  setback: Setback;
  /** False, with a setback that says so, when the list is full. */
  checkRoom(): boolean;
  pick(origin: PhotoOrigin): Promise<void>;
  remove(photo: DraftPhoto): void;
};

export function usePhotoPicking({ label, max, value, onChange }: PhotoList): PhotoPicking {
  const { id: uid } = useAccount();
  const [setback, setSetback] = useState<Setback>({});
  const room = max === 1 ? 1 : max - value.length;

  // Photos are prepared over seconds, while the list goes on changing.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  }, [value, onChange]);

  const change = (photos: DraftPhoto[]): void => {
    latest.current.value = photos;
    latest.current.onChange(photos);
  };
  const swap = ({ key }: DraftPhoto, others: DraftPhoto[]): void =>
    change(latest.current.value.flatMap((photo) => (photo.key === key ? others : [photo])));
  const refuseAsFull = (): void => setSetback({ error: new Refusal('no_room_for_photo', { max }) });

  const add = (picked: PickedPhoto[]): void => {
    if (picked.length === 0) return;
    const [kept, replaced] = max === 1 ? [[], latest.current.value] : [latest.current.value, []];
    const added = picked.slice(0, max - kept.length).map(addPhoto);
    // The picker's copies still say where they were taken.
    picked.slice(added.length).forEach(({ uri }) => onDevice.dropScratch(uri));
    if (added.length < picked.length) refuseAsFull();
    change([...kept, ...added.map(({ photo }) => photo)]);
    for (const { photo, prepared } of added) {
      prepared.then(
        () => Promise.all(replaced.map(discardPhoto)),
        (error: unknown) => {
          setSetback({ error });
          swap(photo, replaced);
          return releaseLocalCopies([photo]);
        },
      );
    }
  };

  const addRecovered = useEffectEvent(add);
  useEffect(() => {
    recoverPickedPhotos({ uid, field: label }).then(
      (picked) => addRecovered(picked),
      (error: unknown) => setSetback({ error }),
    );
  }, [uid, label]);

  // The photos of a restored draft are not known to be stored.
  useEffect(() => startUploads(value.filter(({ key }) => !useUploads.getState()[key])), [value]);

  return {
    setback,
    checkRoom: () => {
      if (room < 1) refuseAsFull();
      return room >= 1;
    },
    pick: async (origin) => {
      setSetback({});
      try {
        const picked = await pickPhotos({ uid, field: label }, origin, room);
        if (picked === 'denied') setSetback({ denied: origin });
        else add(picked);
      } catch (error) {
        setSetback({ error });
      }
    },
    remove: (photo) => {
      setSetback({});
      swap(photo, []);
      void discardPhoto(photo);
    },
  };
}
