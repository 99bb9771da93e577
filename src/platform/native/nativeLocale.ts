import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../../domain/text/language';
import type { Locale } from '../types';

export const nativeLocale: Locale = {
  getPreferredLanguage: () =>
    findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
