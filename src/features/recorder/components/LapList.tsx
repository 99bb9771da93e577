import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Study } from '../../../domain/study/types';
import type { TimeUnit } from '../../../domain/time/units';
import {
  DetailText,
  ThemedText,
} from '../../../shared/components/display/ThemedText';
import { CardList } from '../../../shared/components/layout/CardList';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { spacing } from '../../../shared/theme/tokens';

/** Lists the laps of a simple study, the latest first. */
export function LapList({
  study,
  unit,
}: {
  study: Study;
  unit: TimeUnit;
}): ReactElement {
  const { t, formatTimeWithUnit } = useLocalizer();
  const laps = study.cycles.filter(cycle => cycle.times.length > 0).reverse();
  return (
    <CardList
      items={laps}
      getKey={lap => lap.id}
      contentContainerStyle={null}
      style={styles.list}
      ListEmptyComponent={
        <DetailText align="center">{t('recorder.noLaps')}</DetailText>
      }
      renderRow={lap => {
        const [time] = lap.times;
        const isDeleted = lap.deleted || time.deleted;
        const label = t('recorder.lapNumber', { number: lap.index + 1 });
        const value = formatTimeWithUnit(time.durationMs, unit);
        return (
          <View
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.row}
          >
            <ThemedText color="textSecondary">{label}</ThemedText>
            <ThemedText
              isFigure
              isStruck={isDeleted}
              weight="semiBold"
              color={isDeleted ? 'textSecondary' : 'text'}
            >
              {value}
            </ThemedText>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
