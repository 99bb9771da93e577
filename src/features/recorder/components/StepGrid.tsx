import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../../../domain/collections';
import { getOpenCycle } from '../../../domain/recording/openCycle';
import type { Timing } from '../../../domain/recording/types';
import { IconButton } from '../../../shared/components/buttons/IconButton';
import { DetailText } from '../../../shared/components/display/ThemedText';
import { useScreenMetrics } from '../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import { layout } from '../../../shared/theme/layout';
import { spacing } from '../../../shared/theme/tokens';
import { StepButton } from './StepButton';

interface StepGridProps {
  timing: Timing;
  isDisabled: boolean;
  onTouchDown(stepId: string, timestampMs: number): void;
}

/** Many steps are split into pages, because the touch that starts a scroll would count as a tap. */
export function StepGrid({
  timing: { study, runningStep },
  isDisabled,
  onTouchDown,
}: StepGridProps): ReactElement {
  const { t } = useLocalizer();
  const { isCompact } = useScreenMetrics();
  const [pageIndex, setPageIndex] = useState(0);
  const maxRowCount = isCompact ? 4 : 6;
  const columnCount = study.steps.length <= 2 * maxRowCount ? 2 : 3;
  const rows = splitIntoChunks(study.steps, columnCount);
  const pages = splitIntoChunks(
    rows,
    rows.length <= maxRowCount ? maxRowCount : maxRowCount - 1,
  );
  const cycleTimes = runningStep
    ? getOpenCycle(study, runningStep.cycleId).times
    : [];

  return (
    <View style={styles.grid}>
      {pages[pageIndex].map(steps => (
        <View key={steps[0].id} style={styles.row}>
          {steps.map(step => (
            <StepButton
              key={step.id}
              step={step}
              textSize={
                rows.length < maxRowCount && columnCount === 2
                  ? 'body'
                  : 'small'
              }
              isRunning={step.id === runningStep?.stepId}
              isTimed={cycleTimes.some(time => time.stepId === step.id)}
              isDisabled={isDisabled}
              onTouchDown={timestampMs => onTouchDown(step.id, timestampMs)}
            />
          ))}
        </View>
      ))}
      {pages.length > 1 && (
        <View style={layout.row}>
          <IconButton
            icon="chevron-left"
            label={t('recorder.previousPage')}
            onPress={() =>
              setPageIndex((pageIndex + pages.length - 1) % pages.length)
            }
            style={layout.fill}
          />
          <DetailText isFigure align="center" style={layout.fill}>
            {pageIndex + 1} / {pages.length}
          </DetailText>
          <IconButton
            icon="chevron-right"
            label={t('recorder.nextPage')}
            onPress={() => setPageIndex((pageIndex + 1) % pages.length)}
            style={layout.fill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
