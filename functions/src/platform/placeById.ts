import { readFileSync } from 'node:fs';
import path from 'node:path';
import { placeOfRow } from '@/domain/places/rows';
import type { Place, PlaceRow } from '@/types/place';
import { once } from '@/utils/once';

// The build puts it beside the bundles, with its lines in the order of their ids.
const localities = once(() => readFileSync(path.join(__dirname, 'localities.json')));

const NEWLINE = 10;

function lineOf(id: number): string | undefined {
  const file = localities();
  for (let [low, high] = [file.indexOf(NEWLINE), file.lastIndexOf(NEWLINE)]; low < high;) {
    const start = file.lastIndexOf(NEWLINE, (low + high) >> 1);
    const end = file.indexOf(NEWLINE, start + 1);
    const line = file.toString('utf8', start, end);
    if (parseInt(line) === id) return line;
    if (parseInt(line) < id) low = end;
    else high = start;
  }
  return undefined;
}

const found = new Map<number, Place>();

/** A call needs a small share of the localities, so it parses only their lines. */
export function placeById(id: number): Place | undefined {
  const line = found.has(id) ? undefined : lineOf(id);
  if (line) found.set(id, placeOfRow(JSON.parse(`[${line.replace(/,$/, '')}]`) as PlaceRow));
  return found.get(id);
}
