import { difference, unionBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { RequestDraft } from '@/domain/requests/draft';
import type { Form } from '../forms/useForm';

/** Takes in the photos that reach a request while it is being edited, which saving would otherwise remove. */
export function useArrivingPhotos(form: Form<RequestDraft>, storedKeys: string[] | undefined): void {
  const takeIn = useEffectEvent((keys: string[] = []) => {
    const { photos, seenPhotoKeys = [] } = form.values;
    const arrived = difference(keys, seenPhotoKeys).map((key) => ({ key }));
    if (arrived.length > 0)
      form.change({ photos: unionBy(photos, arrived, ({ key }) => key), seenPhotoKeys: keys });
  });
  useEffect(() => takeIn(storedKeys), [storedKeys]);
}
