import { once } from 'es-toolkit';
import { LANGUAGES } from '@/constants/app';
import { AUTHORISATIONS, CATEGORIES } from '@/constants/categories';
import { SERVICE_NAMES, SERVICES, type Service } from '@/constants/services';
import { translatorFor } from '@/locales';
import type { Authorisation, Category } from '@/types/category';
import { foldText } from '@/utils/text';

export type WorkFound = { categories: Category[]; services: Service[]; authorisations: Authorisation[] };

/** Romanian changes a word's ending: "frigorific" must find "frigorifică", and "centrale" "centrala". */
const STEM_LENGTH = 6;
/** Its stem would be that of every trade. */
const PLUMBER = 'instalator';
const SHORTEST_WORD = 2;
/** Words that name no trade in particular. */
const FILLER = /^(de|la|pe|si|cu|the|of|and|inst|insta|instal(ati+e?)?)$/;

const vocabulary = once(() => {
  const inBoth = <Name>(
    names: readonly Name[],
    words: (t: ReturnType<typeof translatorFor>, name: Name) => string[],
  ): [Name, string][] =>
    names.map((name) => [
      name,
      ` ${foldText(LANGUAGES.flatMap((one) => words(translatorFor(one), name)).join(' '))}`,
    ]);
  return {
    categories: inBoth(CATEGORIES, (t, name) => [
      t(`categories.${name}.name`),
      t(`categories.${name}.hint`),
      t(`services.trades.${name}`),
    ]),
    services: inBoth(SERVICE_NAMES, (t, name) => [
      t(`services.names.${name}.label`),
      t(`services.names.${name}.title`),
    ]),
    authorisations: inBoth(AUTHORISATIONS, (t, name) => [t(`authorisations.${name}.name`)]),
  };
});

/** The trades, services and authorisations that typed words name, in either language. */
export function searchWork(typed: string): WorkFound {
  const stems = foldText(typed)
    .split(' ')
    .filter((word) => word.length >= SHORTEST_WORD && !FILLER.test(word))
    .map(
      (word) =>
        ` ${word.slice(0, word.startsWith(PLUMBER) ? PLUMBER.length : STEM_LENGTH).replace(/(?<=...)[aei]$/, '')}`,
    );
  const named = <Name>(entries: [Name, string][]): Name[] =>
    entries.flatMap(([name, words]) =>
      stems.length > 0 && stems.every((stem) => words.includes(stem)) ? [name] : [],
    );
  const services = named(vocabulary().services);
  const categories = new Set([
    ...named(vocabulary().categories),
    ...services.map((one) => SERVICES[one].category),
  ]);
  return { categories: [...categories], services, authorisations: named(vocabulary().authorisations) };
}
