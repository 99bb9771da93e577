import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { clampNumber } from '../../domain/arithmetic';
import type { LineAnalysis } from '../../domain/line/lineAnalysis';
import type { TimeUnit } from '../../domain/time/units';
import { useCardContentWidth } from '../hooks/useScreenMetrics';
import { useLocalizer } from '../i18n/LanguageContext';
import { layout } from '../theme/layout';
import { useColors } from '../theme/ThemeContext';
import { ChartGrid } from './ChartGrid';
import { estimateAxisWidth, estimateLabelWidth } from './ChartLabel';
import { Legend } from './Legend';
import { CHART_HEIGHT, StationBarColumn, toChartY } from './StationBarColumn';
import {
  layoutStationChart,
  listTaktLegend,
  type StationBar,
} from './stationChartLayout';
import { StationOverview } from './StationOverview';

const MIN_COLUMN_WIDTH = 52;
const COLUMN_PADDING = 12;

interface StationChartProps {
  analysis: LineAnalysis;
  unit: TimeUnit;
  minAxisMs?: number;
  onPressStation(stationId: string): void;
}

/** The stacked chart of all process stations. A long line scrolls, starting at its bottleneck. */
export function StationChart({
  analysis,
  unit,
  minAxisMs,
  onPressStation,
}: StationChartProps): ReactElement {
  const colors = useColors();
  const localizer = useLocalizer();
  const width = useCardContentWidth();
  const listRef = useRef<FlatList<StationBar>>(null);
  const { bars, ticks, taktPosition, legend } = useMemo(
    () => layoutStationChart(analysis, unit, localizer, minAxisMs),
    [analysis, unit, localizer, minAxisMs],
  );

  const axisWidth = estimateAxisWidth(ticks);
  const plotWidth = width - axisWidth;
  const labelWidth = estimateLabelWidth(
    localizer.formatShortTime(analysis.lineCycleMs, unit),
  );
  const minColumnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    labelWidth + COLUMN_PADDING,
  );
  const isScrollable = bars.length * minColumnWidth > plotWidth;
  const columnWidth = isScrollable ? minColumnWidth : plotWidth / bars.length;
  const visibleCount = isScrollable
    ? Math.floor(plotWidth / columnWidth)
    : bars.length;

  function getFirstVisibleIndex(centerIndex: number): number {
    return clampNumber(
      centerIndex - Math.floor(visibleCount / 2),
      0,
      bars.length - visibleCount,
    );
  }

  return (
    <View style={layout.stack}>
      <View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={CHART_HEIGHT}>
            <ChartGrid
              ticks={ticks}
              leftX={axisWidth}
              rightX={width}
              toY={toChartY}
            />
          </Svg>
        </View>
        <FlatList
          ref={listRef}
          horizontal
          data={bars}
          scrollEnabled={isScrollable}
          initialScrollIndex={getFirstVisibleIndex(
            bars.findIndex(bar => bar.load.isBottleneck),
          )}
          initialNumToRender={visibleCount + 1}
          windowSize={3}
          keyExtractor={bar => bar.load.station.id}
          getItemLayout={(_, index) => ({
            index,
            length: columnWidth,
            offset: index * columnWidth,
          })}
          renderItem={({ item }) => (
            <StationBarColumn
              bar={item}
              width={columnWidth}
              taktPosition={taktPosition}
              unit={unit}
              onPress={onPressStation}
            />
          )}
          style={{ marginLeft: axisWidth }}
        />
      </View>
      {isScrollable && (
        <StationOverview
          bars={bars}
          width={width}
          onSelect={index =>
            listRef.current?.scrollToIndex({
              index: getFirstVisibleIndex(index),
              animated: false,
            })
          }
        />
      )}
      <Legend
        entries={[
          ...listTaktLegend(analysis, unit, localizer, colors.text),
          ...legend,
        ]}
      />
    </View>
  );
}
