import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { STUDY_MODES, type StudyMode } from '../../../domain/study/types';
import { MODE_ICONS } from '../../../shared/components/display/Icon';
import { Chip } from '../../../shared/components/inputs/Chip';
import { SearchField } from '../../../shared/components/inputs/SearchField';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { spacing } from '../../../shared/theme/tokens';

interface StudyFiltersProps {
  query: string;
  modeFilter: StudyMode | null;
  onChangeQuery(query: string): void;
  onChangeMode(mode: StudyMode | null): void;
}

export function StudyFilters({
  query,
  modeFilter,
  onChangeQuery,
  onChangeMode,
}: StudyFiltersProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.filters}>
      <SearchField query={query} onChange={onChangeQuery} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('study.mode')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
        style={styles.chipScroller}
      >
        <Chip
          icon="layers"
          label={t('studies.allModes')}
          isSelected={modeFilter === null}
          onPress={() => onChangeMode(null)}
        />
        {STUDY_MODES.map(mode => (
          <Chip
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`study.modes.${mode}`)}
            isSelected={modeFilter === mode}
            onPress={() => onChangeMode(mode)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, marginBottom: -spacing.xs },
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
