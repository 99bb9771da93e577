import type { Method } from './statistics/methods';
import type { Language } from './text/language';
import type { TimeUnit } from './time/units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** How figures are calculated and displayed, on a screen or in an export. */
export interface DisplayOptions {
  unit: TimeUnit;
  method: Method;
}

export interface Settings extends DisplayOptions {
  language: Language;
  theme: ThemePreference;
  lastBackupAt: string | null;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    unit: 's',
    method: 'mean',
    lastBackupAt: null,
  };
}
