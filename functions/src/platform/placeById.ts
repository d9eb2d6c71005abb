import { readFileSync } from 'node:fs';
import path from 'node:path';
import { placeOfRow } from '@/domain/places/rows';
import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

// The build copies it beside the bundles.
const localities = once(() => readFileSync(path.join(__dirname, 'localities.json')));

const found = new Map<number, Place>();

/** A call needs few localities, so it parses their lines and not the thousands of others. */
export function placeById(id: number): Place | undefined {
  if (found.has(id)) return found.get(id);
  const file = localities();
  const start = file.indexOf(`\n${id},`);
  if (start < 0) return undefined;
  const line = file.toString('utf8', start, file.indexOf('\n', start + 1));
  const place = placeOfRow(JSON.parse(`[${line.replace(/,\s*$/, '')}]`) as PlaceRow);
  found.set(id, place);
  return place;
}
