import type { Settings } from '../../../domain/settings';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useAppDispatch, useSettings } from '../../../store/hooks';
import { settingsChanged } from '../../../store/slices/settingsSlice';
import { addSampleLine } from '../../../store/thunks/dataThunks';

interface SettingsViewModel {
  settings: Settings;
  changeSettings(changes: Partial<Settings>): void;
  loadSample(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  return {
    settings: useSettings(),
    changeSettings: changes => dispatch(settingsChanged(changes)),
    loadSample: () => {
      // The second tap of a double tap arrives after the navigation has begun.
      if (!navigation.isFocused()) {
        return;
      }
      const line = dispatch(
        addSampleLine(t('sample', { returnObjects: true })),
      );
      navigation.navigate('LineBuilder', { lineId: line.id });
    },
  };
}
