// Control characters, and the invisible marks that pasted text carries. Joiners stay, for emoji.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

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
