import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Line, Polygon, Rect, Svg } from 'react-native-svg';
import type { TimeUnit } from '../../domain/time/units';
import { Touchable } from '../components/buttons/Touchable';
import { DetailText } from '../components/display/ThemedText';
import { useLocalizer } from '../i18n/LanguageContext';
import { joinDetails } from '../i18n/localizer';
import { SEGMENT_COLORS } from '../theme/chartColors';
import { useColors } from '../theme/ThemeContext';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';
import type { StationBar } from './stationChartLayout';

export const CHART_HEIGHT = 250;
const PLOT_TOP = 30;
const PLOT_BOTTOM = CHART_HEIGHT - 6;
const MAX_BAR_WIDTH = 72;
const BAR_GAP = 10;
const MIN_LABELLED_HEIGHT = 17;
const SEGMENT_GAP = 1.5;

/** Converts a share of the plot height to a y coordinate. */
export function toChartY(position: number): number {
  return PLOT_BOTTOM - position * (PLOT_BOTTOM - PLOT_TOP);
}

interface StationBarColumnProps {
  bar: StationBar;
  width: number;
  taktPosition: number | null;
  unit: TimeUnit;
  onPress(stationId: string): void;
}

export const StationBarColumn = memo(function StationBarColumnContent({
  bar,
  width,
  taktPosition,
  unit,
  onPress,
}: StationBarColumnProps): ReactElement {
  const colors = useColors();
  const { t, formatShortTime, formatTimeWithUnit } = useLocalizer();
  const { station, effectiveMs, isBottleneck } = bar.load;
  const centerX = width / 2;
  const barWidth = Math.min(MAX_BAR_WIDTH, width - BAR_GAP);
  const totalText = formatShortTime(effectiveMs, unit);
  const totalWidth = estimateLabelWidth(totalText) + 4;
  const totalY = toChartY(bar.top) - 10;

  return (
    <Touchable
      label={joinDetails(
        station.name,
        formatTimeWithUnit(effectiveMs, unit),
        isBottleneck && t('line.bottleneck'),
      )}
      onPress={() => onPress(station.id)}
      style={{ width }}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {bar.segments.map(({ kind, top, bottom, durationMs }, index) => {
          const y = toChartY(top);
          const height = toChartY(bottom) - y;
          const { fill, label } = SEGMENT_COLORS[kind];
          return (
            <G key={index}>
              <Rect
                x={centerX - barWidth / 2}
                y={y}
                width={barWidth}
                height={Math.max(height * 0.7, height - SEGMENT_GAP)}
                rx={3}
                fill={fill}
              />
              {height >= MIN_LABELLED_HEIGHT && (
                <ChartLabel
                  text={formatShortTime(durationMs, unit)}
                  x={centerX}
                  y={y + height / 2}
                  color={label}
                />
              )}
            </G>
          );
        })}
        {taktPosition !== null && (
          <Line
            x2={width}
            y1={toChartY(taktPosition)}
            y2={toChartY(taktPosition)}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray={[width / Math.round(width / 8) / 2]}
          />
        )}
        <Rect
          x={centerX - totalWidth / 2}
          y={totalY - 7}
          width={totalWidth}
          height={14}
          rx={3}
          fill={colors.surface}
        />
        <ChartLabel
          text={totalText}
          x={centerX}
          y={totalY}
          weight="extraBold"
          color={isBottleneck ? colors.danger : colors.text}
        />
        {isBottleneck && (
          <Polygon
            points={`${centerX},${totalY - 18} ${centerX - 5},${totalY - 9} ${centerX + 5},${totalY - 9}`}
            fill={colors.danger}
          />
        )}
      </Svg>
      <DetailText
        size="caption"
        align="center"
        color={isBottleneck ? 'danger' : 'textSecondary'}
        numberOfLines={bar.label.includes(' ') ? 2 : 1}
        style={styles.label}
      >
        {bar.label}
      </DetailText>
    </Touchable>
  );
});

const styles = StyleSheet.create({ label: { paddingHorizontal: 1 } });
