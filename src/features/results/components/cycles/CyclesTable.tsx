import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DetailText } from '../../../../shared/components/display/ThemedText';
import { useScreenMetrics } from '../../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { layout } from '../../../../shared/theme/layout';
import { spacing } from '../../../../shared/theme/tokens';
import type { StudyResultsViewModel } from '../../viewmodels/useStudyResultsViewModel';
import { useVisibleRange } from '../../viewmodels/useVisibleRange';
import { CycleHandle } from './CycleHandle';
import { PinnedRow } from './PinnedRow';
import { ROW_HEIGHT, useTableStyles } from './tableStyles';
import { TimeCellButton } from './TimeCellButton';
import { useColumnWidths } from './useColumnWidths';

/** The most of the window's height that the table's rows can take. */
const VIEWPORT_SHARE = 0.5;

/** Cycles as rows and steps as columns, virtualized in both directions, with a fixed first column. */
export function CyclesTable({
  viewModel,
}: {
  viewModel: StudyResultsViewModel;
}): ReactElement {
  const tableStyles = useTableStyles();
  const { t, formatTime } = useLocalizer();
  const { height, isCompact } = useScreenMetrics();

  const {
    analysis,
    options: { unit, method },
    openDialog,
    changeStudy,
  } = viewModel;
  const {
    steps,
    times,
    table: { rows, columns },
  } = analysis;

  const { fixedWidth, scrollWidth, columnWidth } = useColumnWidths(
    analysis.table,
    unit,
  );

  const [rowIndexes, setOffsetY] = useVisibleRange({
    itemCount: rows.length,
    itemSize: ROW_HEIGHT,
    viewportSize: height * VIEWPORT_SHARE,
    overscanCount: 5,
  });
  const [columnIndexes, setOffsetX] = useVisibleRange({
    itemCount: columns.length,
    itemSize: columnWidth,
    viewportSize: scrollWidth,
    overscanCount: 2,
  });
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler(
    ({ contentOffset }) => {
      scrollX.set(contentOffset.x);
      scheduleOnRN(setOffsetX, contentOffset.x);
    },
  );
  const pinnedProps = { columnIndexes, fixedWidth, columnWidth, scrollX };

  function renderCells(rowIndex: number): ReactElement {
    const { cycle, cells } = rows[rowIndex];
    return (
      <View
        key={cycle.id}
        style={[tableStyles.row, { top: rowIndex * ROW_HEIGHT }]}
      >
        {columnIndexes.map(index => {
          const cell = cells[index];
          return (
            cell && (
              <TimeCellButton
                key={index}
                cycle={cycle}
                column={columns[index]}
                cell={cell}
                width={columnWidth}
                unit={unit}
                onOpenDialog={openDialog}
              />
            )
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <View style={tableStyles.table}>
        <PinnedRow
          kind="header"
          label={t('study.cycle')}
          total={t('study.total')}
          getCellText={index => columns[index].step.name}
          {...pinnedProps}
        />
        <ScrollView
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setOffsetY(nativeEvent.contentOffset.y)
          }
          style={styles.rows}
        >
          <View
            style={[tableStyles.columns, { height: rows.length * ROW_HEIGHT }]}
          >
            <View style={[tableStyles.fixedColumn, { width: fixedWidth }]}>
              {rowIndexes.map(index => (
                <CycleHandle
                  key={rows[index].cycle.id}
                  cycle={rows[index].cycle}
                  totalMs={rows[index].totalMs}
                  unit={unit}
                  onOpenDialog={openDialog}
                  onChangeStudy={changeStudy}
                />
              ))}
            </View>
            <Animated.ScrollView
              horizontal
              scrollEventThrottle={16}
              onScroll={handleHorizontalScroll}
              style={layout.fill}
            >
              <View style={{ width: columns.length * columnWidth }}>
                {rowIndexes.map(renderCells)}
              </View>
            </Animated.ScrollView>
          </View>
        </ScrollView>
        <PinnedRow
          kind="summary"
          label={t(`study.methods.${method}`)}
          total={formatTime(times?.realCycleMs, unit)}
          getCellText={index => formatTime(steps[index].valueMs, unit)}
          {...pinnedProps}
        />
      </View>
      {!isCompact && (
        <DetailText size="caption">{t('results.tableHint')}</DetailText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rows: { flexGrow: 0 },
});
