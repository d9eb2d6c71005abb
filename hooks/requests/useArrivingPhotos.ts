import { difference } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { RequestDraft } from '@/domain/requests/draft';
import type { Form } from '../forms/useForm';

/** Takes in the photos that reach a request while it is being edited, which saving would otherwise remove. */
export function useArrivingPhotos(form: Form<RequestDraft>, storedKeys: string[] | undefined): void {
  const known = useRef(storedKeys ?? []);
  const takeIn = useEffectEvent((keys: string[] = []) => {
    const { photos } = form.values;
    const arrived = difference(keys, [...known.current, ...photos.map(({ key }) => key)]);
    known.current = keys;
    if (arrived.length > 0) form.change({ photos: [...photos, ...arrived.map((key) => ({ key }))] });
  });
  useEffect(() => takeIn(storedKeys), [storedKeys]);
}
