import { readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize } from 'es-toolkit';
import { placeOfRow } from '@/domain/places/rows';
import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

// The build copies it beside the bundles.
const localities = once(() => readFileSync(path.join(__dirname, 'localities.json')));

/** A call needs one locality or two, so it parses their rows and not the thousands of others. */
export const placeById = memoize((id: number): Place | undefined => {
  const file = localities();
  const start = file.indexOf(`\n${id},`);
  if (start < 0) return undefined;
  const line = file.toString('utf8', start, file.indexOf('\n', start + 1));
  return placeOfRow(JSON.parse(`[${line.replace(/,$/, '')}]`) as PlaceRow);
});
