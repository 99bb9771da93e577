import { createContext, useContext } from 'react';
import type { Language } from '../../domain/text/language';
import { getLocalizer, type Localizer } from './localizer';

export const LanguageContext = createContext<Language>('en');

export function useLocalizer(): Localizer {
  return getLocalizer(useContext(LanguageContext));
}
