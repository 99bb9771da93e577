import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  getDisplayedMs,
  hasEditedTime,
  isOutlier,
  type StepColumn,
  type TimeCell,
} from '../../../../domain/statistics/timeTable';
import type { Cycle } from '../../../../domain/study/types';
import type { TimeUnit } from '../../../../domain/time/units';
import { Touchable } from '../../../../shared/components/buttons/Touchable';
import { Icon } from '../../../../shared/components/display/Icon';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { joinDetails } from '../../../../shared/i18n/localizer';
import { listTimeStatuses } from '../../../../shared/i18n/studyTexts';
import type { ResultsDialogRequest } from '../../types/resultsDialog';
import { useTableStyles } from './tableStyles';

interface TimeCellButtonProps {
  cycle: Cycle;
  column: StepColumn;
  cell: TimeCell;
  width: number;
  unit: TimeUnit;
  onOpenDialog(request: ResultsDialogRequest): void;
}

export const TimeCellButton = memo(function TimeCellButtonContent({
  cycle,
  column,
  cell,
  width,
  unit,
  onOpenDialog,
}: TimeCellButtonProps): ReactElement {
  const styles = useTableStyles();
  const localizer = useLocalizer();
  const { t, formatTime } = localizer;
  const { step } = column;
  const { times, valueMs } = cell;
  const cellStyle = [styles.cell, { left: step.order * width, width }];
  if (cell.isSkipped) {
    return (
      <View style={cellStyle}>
        <DetailText size="caption" numberOfLines={1}>
          {t('study.statuses.skipped')}
        </DetailText>
      </View>
    );
  }

  const isMarked = isOutlier(cell, column);
  const value = formatTime(getDisplayedMs(cell), unit);
  const { flag } = times[times.length - 1];
  const countedColor = isMarked ? 'warning' : 'text';
  const statuses = new Set(
    times.flatMap(time => listTimeStatuses(time, cycle, isMarked, localizer)),
  );
  return (
    <Touchable
      label={joinDetails(
        t('study.cycleNumber', { number: cycle.index + 1 }),
        step.name,
        value,
        ...statuses,
      )}
      onPress={() =>
        onOpenDialog(
          cycle.deleted
            ? { kind: 'cycle', cycle }
            : { kind: 'cell', cycle, step, times },
        )
      }
      style={cellStyle}
    >
      <View style={[styles.value, isMarked && styles.outlier]}>
        {hasEditedTime(cell) && <Icon name="edit-2" size={12} color="accent" />}
        <DetailText
          isFigure
          isStruck={valueMs === null}
          weight={isMarked ? 'semiBold' : 'regular'}
          color={valueMs === null ? 'textSecondary' : countedColor}
        >
          {value}
        </DetailText>
      </View>
      {times.length > 1 ? (
        <DetailText size="caption" numberOfLines={1}>
          {t('results.timeCount', { count: times.length })}
        </DetailText>
      ) : (
        flag && (
          <DetailText size="caption" numberOfLines={1}>
            {t(`study.statuses.${flag}`)}
          </DetailText>
        )
      )}
    </Touchable>
  );
});
