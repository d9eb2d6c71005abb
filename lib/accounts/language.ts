import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { FORMAT_VERSION } from '@/constants/app';
import { i18n } from '@/locales';
import type { Language } from '@/types/user';

type Choice = { language: Language };

const useChoice = create<Choice>()(
  persist((): Choice => ({ language: getLocales()[0]?.languageCode === 'en' ? 'en' : 'ro' }), {
    name: 'language',
    version: FORMAT_VERSION,
    // No format has changed it yet.
    migrate: (stored) => stored as Choice,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function translateTo({ language }: Choice): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

translateTo(useChoice.getState());
useChoice.subscribe(translateTo);

export function useLanguage(): Language {
  return useChoice((choice) => choice.language);
}

/** For this device. Once signed in, the language on the user's document leads. */
export function setLanguage(language: Language): void {
  useChoice.setState({ language });
}
