import { TEXT_LENGTH } from '@/constants/limits';

export const USUAL_WORDS = {
  household: 'Maria Popescu',
  installer: 'Ioan Mureșan',
  company: 'Termo Ardeal SRL',
  about: 'Reparații și revizii de centrale, calorifere și încălzire în pardoseală.',
  title: 'Centrala nu pornește',
  description: 'Afișează eroarea E10 de aseară și nu mai avem apă caldă.',
  address: 'Str. Teilor nr. 14, ap. 52',
  message: 'Pare senzorul de presiune. Am piesa în mașină.',
  review: 'Punctual, curat și la prețul spus la telefon.',
};

export type Words = typeof USUAL_WORDS;

function longest(kind: keyof typeof TEXT_LENGTH, text: string) {
  return text.padEnd(TEXT_LENGTH[kind].max, ` ${text}`).trim();
}

export const LONGEST_WORDS: Words = {
  household: longest('name', 'Maria-Alexandra Constantinescu'),
  installer: longest('name', 'Constantin-Alexandru Mărgineanu'),
  company: longest('companyName', 'Termoinstalații și Automatizări Transilvania'),
  about: longest('profileDescription', USUAL_WORDS.about),
  title: longest('requestTitle', 'Electrovalva termostatului nu funcționează'),
  description: longest('requestDescription', USUAL_WORDS.description),
  address: longest('address', 'Bulevardul General Eremia Grigorescu nr. 148, bl. M3, sc. B,'),
  message: longest('applicationMessage', USUAL_WORDS.message),
  review: longest('review', USUAL_WORDS.review),
};
