import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '../../domain/settings';
import { LanguageContext } from '../../shared/i18n/LanguageContext';
import { darkColors, lightColors } from '../../shared/theme/colors';
import { ThemeContext } from '../../shared/theme/ThemeContext';

export function AppearanceProvider({
  settings,
  children,
}: {
  settings: Settings;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  return (
    <LanguageContext value={settings.language}>
      <ThemeContext value={isDark ? darkColors : lightColors}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeContext>
    </LanguageContext>
  );
}
