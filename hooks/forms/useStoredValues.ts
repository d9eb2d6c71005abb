import { useEffect, useEffectEvent, useRef } from 'react';
import type { Form } from './useForm';

/**
 * For a form that saves all its values: takes in what another device stores meanwhile, except where this one
 * has been edited. An edit to one of `together` keeps them all. Null is for a form with nothing stored.
 */
export function useStoredValues<Values extends object>(
  form: Form<Values>,
  stored: Values | null,
  together: (keyof Values)[] = [],
): void {
  const known = useRef(stored);
  const takeIn = useEffectEvent(() => {
    const before = known.current;
    known.current = stored;
    if (!stored || !before || stored === before) return;

    const isEdited = (name: keyof Values): boolean =>
      JSON.stringify(form.values[name]) !== JSON.stringify(before[name]);
    const merged = { ...stored };
    for (const name in stored)
      if (together.includes(name) ? together.some(isEdited) : isEdited(name))
        merged[name] = form.values[name];
    form.reset(stored);
    form.change(merged);
  });
  const version = JSON.stringify(stored);
  useEffect(() => takeIn(), [version]);
}
