import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { FORMAT_VERSION } from '@/constants/app';
import { i18n } from '@/locales';
import type { Language } from '@/types/user';
import { once } from '@/utils/once';
import { useSession } from './session';

type Choice = { language?: Language };

const deviceLanguage = once((): Language => (getLocales()[0]?.languageCode === 'en' ? 'en' : 'ro'));

const useChoice = create<Choice>()(
  persist((): Choice => ({}), {
    name: 'language',
    version: FORMAT_VERSION,
    // No format has changed it yet.
    migrate: (stored) => stored as Choice,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function languageFor({ language }: Choice): Language {
  return language ?? useSession.getState().account?.language ?? deviceLanguage();
}

function translate(): void {
  // Nothing is drawn before that.
  if (!useSession.getState().isRestored) return;
  const language = languageFor(useChoice.getState());
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

translate();
useChoice.subscribe(translate);
useSession.subscribe(translate);

export function useLanguage(): Language {
  return useChoice(languageFor);
}

/** For this device. Once signed in, the language on the user's document leads. */
export function setLanguage(language: Language): void {
  useChoice.setState({ language });
}
