import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Control characters, blank letters, halves of a character, and the invisible marks that pasted text carries.
// Joiners stay, for emoji.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ud800-\udfff\ufeff\uffa0\ufff9-\ufffc]/gu;

/** The longest emoji fits. */
const MAX_CHARACTER_UNITS = 16;

/** As people count: an emoji or an accented letter is one. A pile of marks counts by its size. */
export function characterCount(text: string): number {
  let count = 0;
  for (const { length } of splitGraphemes(text)) count += Math.ceil(length / MAX_CHARACTER_UNITS);
  return count;
}

/** Whether it has no letter, digit or emoji. */
export function saysNothing(text: string): boolean {
  // The first spares most texts the compiling of the second.
  return !/[a-z]/i.test(text) && !/[\p{L}\p{N}\p{So}]/u.test(text);
}

/** The source of a regular expression that matches any of these. */
export function anyOf(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Typed or pasted text as it is stored: composed, trimmed, single-spaced, with at most one blank line. */
export function cleanParagraphs(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function cleanLine(typed: string): string {
  return cleanParagraphs(typed).replace(/\n+/g, ' ');
}

export function withoutDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** For comparing: lower-case words without diacritics or punctuation. */
export function foldText(text: string): string {
  return withoutDiacritics(text)
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
