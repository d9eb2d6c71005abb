import { COUNTIES } from './counties';
import { foldText } from '@/utils/text';

export type PlaceQuery = { text: string; county?: string };

const MAX_LENGTH = 80;
const CONTRACTIONS = new Map([
  ['tg', 'targu'],
  ['rm', 'ramnicu'],
  ['tr', 'turnu'],
  ['sect', 'sector'],
  ['sectorul', 'sector'],
]);
const KIND_OF_PLACE = /^(com|comuna|sat|satul|oras|orasul|mun|municipiul|loc|localitatea) /;
const COUNTY_WORDS = COUNTIES.flatMap(({ code, name }) =>
  [name, code.slice('RO-'.length)].map((word) => ({ code, word: foldText(word) })),
);

function spellOut(typed: string): string {
  const words = foldText(typed.slice(0, MAX_LENGTH))
    .replace(/([a-z])(\d)/g, '$1 $2')
    .split(' ');
  // The last word may be the start of another, still being typed.
  const text = words
    .map((word, index) => (index < words.length - 1 && CONTRACTIONS.get(word)) || word)
    .join(' ');
  return (
    /\bsector [1-6]\b/.exec(text)?.[0] ?? text.replace(/\b(jud|judet|judetul) | (jud|judet|judetul)$/g, '')
  );
}

/** In "Dezmir, com. Apahida" the commune only says where the village is; after a county it is the place. */
function withoutCommune(text: string): string {
  const village = text.replace(/ (com|comuna) .*/, '');
  return COUNTY_WORDS.some(({ word }) => word === village) ? text : village;
}

/** The ways to read what was typed, the most literal first: "Sfântu Gheorghe, jud. Tulcea", "com. Chiajna". */
export function readingsOf(typed: string, county?: string): PlaceQuery[] {
  const whole = spellOut(typed);
  const bare = whole.replace(KIND_OF_PLACE, '');
  const withCounty = COUNTY_WORDS.flatMap(({ code, word }) => {
    if (bare.endsWith(` ${word}`)) return [{ text: bare.slice(0, -word.length - 1), county: code }];
    return bare.startsWith(`${word} `)
      ? [{ text: bare.slice(word.length + 1).replace(KIND_OF_PLACE, ''), county: code }]
      : [];
  });
  const readings = [...[...new Set([whole, bare])].map((text) => ({ text, county })), ...withCounty];
  return readings
    .map((reading) => ({ ...reading, text: withoutCommune(reading.text) }))
    .filter(({ text }) => text !== '');
}
