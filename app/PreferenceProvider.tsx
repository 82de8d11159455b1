import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/context/stores';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/context/theme';
import { applyLanguage, i18n } from '@/i18n';

/** Applies the language and appearance preferences, following the phone where they say so. */
export function PreferenceProvider({ children }: PropsWithChildren) {
  const { preferences } = useStores();
  const language = useStore(preferences, (state) => state.language);
  const appearance = useStore(preferences, (state) => state.appearance);
  const systemAppearance = useColorScheme();
  const systemLocales = useLocales();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  useEffect(() => void applyLanguage(language), [language, systemLocales]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
    </I18nextProvider>
  );
}
