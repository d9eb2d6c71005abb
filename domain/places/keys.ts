import { foldText } from '@/utils/text';

/**
 * Every spelling that finds a place, folded and fenced: `|own|own|~other~other~`. The fences let
 * search tell a whole name from a beginning with `includes` alone, which is quick without a JIT.
 */
export function searchKeysOf(names: string[], otherNames: string[] = []): string {
  // Until 1993 â was written î, and the data and the people use both.
  const spellings = names.flatMap((name) => [name, name.replace(/â/g, 'î'), name.replace(/î/g, 'â')]);
  const own = [...new Set(spellings.map(foldText))];
  const others = otherNames.filter((other) => !own.includes(other));
  return `|${own.join('|')}|${others.length > 0 ? `~${others.join('~')}~` : ''}`;
}

/** Weighs keys against folded text. A match must start a word with the text's first letter, as `rank` skips all other places. */
export type Matcher = (text: string) => (keys: string) => number;

export function wordStartOf(initial: string): RegExp {
  return new RegExp(`[|~ ]${initial}`);
}

/** Whether folded text is a whole name among the keys, and not only the beginning of one. */
export function namesWhole(text: string, keys: string): boolean {
  return keys.includes(`|${text}|`) || keys.includes(`~${text}~`);
}

/** Rates search keys against folded text: 0 for no match, more for a closer one. */
export function keyMatcher(text: string): (keys: string) => number {
  const levels: [fragment: string, weight: number][] = [
    [`|${text}|`, 400],
    [`~${text}~`, 4],
    [`|${text} `, 20],
    [`|${text}`, 2],
    [` ${text}`, 0.2],
    [`~${text}`, 0.02],
  ];
  return (keys) =>
    keys.includes(text) ? (levels.find(([fragment]) => keys.includes(fragment))?.[1] ?? 0) : 0;
}

/** For abbreviations and missing spaces: the words begin the name's words, in order. */
export function looseKeyMatcher(text: string): (keys: string) => number {
  const words = text.split(' ').map((word) => [...word].join(' ?'));
  const pattern = new RegExp(`[| ]${words.join('[^|~]* ')}`);
  return (keys) => Number(pattern.test(keys));
}
