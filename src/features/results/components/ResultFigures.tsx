import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accuracy } from '../../../domain/statistics/accuracy';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import type { TimeUnit } from '../../../domain/time/units';
import { Touchable } from '../../../shared/components/buttons/Touchable';
import { Badge } from '../../../shared/components/display/Badge';
import { TimeFigure } from '../../../shared/components/display/Figure';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { joinDetails, NO_VALUE } from '../../../shared/i18n/localizer';
import { describeSampleSize } from '../../../shared/i18n/studyTexts';
import {
  spacing,
  TOUCH_TARGET_SIZE,
  type TextSize,
} from '../../../shared/theme/tokens';

function getFigureSize(text: string, isCompact: boolean): TextSize {
  if (text.length > 10) {
    return 'title';
  }
  return isCompact || text.length > 8 ? 'display' : 'hero';
}

interface ResultFiguresProps {
  analysis: StudyAnalysis;
  accuracy: Accuracy | null;
  unit: TimeUnit;
  onPressAccuracy(): void;
}

export function ResultFigures({
  analysis: { times },
  accuracy,
  unit,
  onPressAccuracy,
}: ResultFiguresProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPercent, formatTimeWithUnit } = localizer;
  const { isCompact } = useScreenMetrics();
  const isEnough = accuracy?.remainingCycleCount === 0;
  const sampleSize = describeSampleSize(accuracy, localizer);
  const epsilon = accuracy
    ? t('study.epsilon', { percent: formatPercent(accuracy.epsilonPercent, 1) })
    : `${t('study.accuracy')} ${NO_VALUE}`;

  return (
    <View style={styles.figures}>
      <View
        accessible
        role="group"
        aria-label={`${t('study.realCycleTime')}: ${formatTimeWithUnit(times?.realCycleMs, unit)}`}
      >
        <TimeFigure
          durationMs={times?.realCycleMs}
          unit={unit}
          size={getFigureSize(
            formatTimeWithUnit(times?.realCycleMs, unit),
            isCompact,
          )}
        />
        <DetailText>{t('study.realCycleTime')}</DetailText>
      </View>
      <Touchable
        label={joinDetails(sampleSize, epsilon)}
        onPress={onPressAccuracy}
        style={styles.accuracy}
      >
        <Badge
          tone={isEnough ? 'success' : 'warning'}
          icon={isEnough ? 'check' : 'plus'}
          label={sampleSize}
        />
        <DetailText align="right">{epsilon}</DetailText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  accuracy: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
