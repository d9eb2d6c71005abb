import { TEXT_LENGTH } from '@/constants/limits';
import { DECISION_REASON_LENGTH, REPORT_DETAILS_LENGTH } from '@/constants/moderation';
import { LIST_NAME_LENGTH } from '@/domain/favourites/lists';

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
  reply: 'Vă mulțumim, vă stăm la dispoziție!',
  list: 'La părinți',
  complaint: 'Nu are autorizația declarată.',
  reason: 'Informațiile false sau înșelătoare nu sunt permise.',
};

export type Words = typeof USUAL_WORDS;

function longest({ max }: { max: number }, text: string) {
  return text.padEnd(max, ` ${text}`).trim();
}

export const LONGEST_WORDS: Words = {
  household: longest(TEXT_LENGTH.name, 'Maria-Alexandra Constantinescu'),
  installer: longest(TEXT_LENGTH.name, 'Constantin-Alexandru Mărgineanu'),
  company: longest(TEXT_LENGTH.companyName, 'Termoinstalații și Automatizări Transilvania'),
  about: longest(TEXT_LENGTH.profileDescription, USUAL_WORDS.about),
  title: longest(TEXT_LENGTH.requestTitle, 'Electrovalva termostatului nu funcționează'),
  description: longest(TEXT_LENGTH.requestDescription, USUAL_WORDS.description),
  address: longest(TEXT_LENGTH.address, 'Bulevardul General Eremia Grigorescu nr. 148, bl. M3, sc. B,'),
  message: longest(TEXT_LENGTH.applicationMessage, USUAL_WORDS.message),
  review: longest(TEXT_LENGTH.review, USUAL_WORDS.review),
  reply: longest(TEXT_LENGTH.review, USUAL_WORDS.reply),
  list: longest(LIST_NAME_LENGTH, 'Apartamentul părinților din Gheorgheni'),
  complaint: longest(REPORT_DETAILS_LENGTH, USUAL_WORDS.complaint),
  reason: longest(DECISION_REASON_LENGTH, USUAL_WORDS.reason),
};
